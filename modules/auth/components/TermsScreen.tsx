import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';

import { MEMBERSHIP_TERMS } from '../membershipTerms';

export function TermsScreen() {
  return (
    <Screen title="Membership terms">
      <ScrollContent>
        {MEMBERSHIP_TERMS.map(({ heading, text }) => (
          <Card key={heading}>
            <AppText variant="heading" role="heading">
              {heading}
            </AppText>
            <AppText>{text}</AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
