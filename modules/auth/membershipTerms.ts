export const MEMBERSHIP_TERMS = [
  {
    heading: 'Membership',
    text: "Membership is free. It lets you collect stamps and use coupons. Everything else in the app works without it. If you're under 16, ask a parent or guardian before you register.",
  },
  {
    heading: 'What we keep',
    text: 'We keep your e-mail address, nickname and birth year, the stamps you collect, the coupons you hold, and when you collected or used each one. They are stored with Google Firebase, which also checks your password. We keep no readable copy of it.',
  },
  {
    heading: 'How we use it',
    text: 'We use it to sign you in and to run events and coupons. We write to you only about your account. Your favourite stations are saved on your phone, not in your account.',
  },
  {
    heading: 'Stamps and coupons',
    text: "Collect stamps in person, with one account. Coupons are for your own use, have no cash value, and work only between their dates. Using a coupon can't be undone. The railway may change or end an event.",
  },
  {
    heading: 'Leaving',
    text: 'You can delete your account at any time, under Account in Settings. That removes your details, stamps and coupons for good.',
  },
];
