import type { CouponHolding, RallyEvent } from '@ekimae/contract/events';
import { formatInstant } from '@ekimae/contract/serviceTime';

import { signIn } from '@/modules/auth/services/accountService';
import { clearAuthDraft } from '@/modules/auth/store/useAuthDraftStore';

import { FakeAuthApi } from './FakeAuthApi';
import { createErrorResponse, type FakeRequest } from './FakeRiderApi';
import { FIXTURE_CODE, FIXTURE_MEMBER, FIXTURE_PASSWORD } from './memberFixture';
import type { TestApp } from './TestApp';

/** Adds Firebase Auth and the member endpoints to a `TestApp`. */
export class FakeMembership {
  readonly auth = new FakeAuthApi();
  member = FIXTURE_MEMBER;
  events: RallyEvent[] = [];
  holdings: CouponHolding[] = [];

  constructor(private readonly app: TestApp) {
    clearAuthDraft();
    app.server.on('POST', '/v1/registration/code', () => ({}));
    app.server.on('POST', '/v1/registration', ({ body }) =>
      (body as { code: string }).code === FIXTURE_CODE
        ? { customToken: 'custom-token' }
        : createErrorResponse(400, 'code_incorrect'),
    );
    this.onMemberRequest('GET', '/v1/member', () => this.member);
    this.onMemberRequest('PATCH', '/v1/member', ({ body }) => {
      this.member = { ...this.member, ...(body as object) };
      return this.member;
    });
    this.onMemberRequest('DELETE', '/v1/member', () => {
      this.auth.hasUser = false;
      return {};
    });
    this.onMemberRequest('GET', '/v1/events', () => ({ events: this.events }));
    this.onMemberRequest('GET', '/v1/wallet', () => ({ holdings: this.holdings }));
    this.onMemberRequest('POST', /^\/v1\/coupons\/(.+)\/uses$/, ({ pathParams: [couponId = ''] }) =>
      this.redeemCoupon(couponId),
    );
  }

  /** Call it before `app.open`. */
  async signIn(): Promise<void> {
    await this.app.services.loadStorage();
    await signIn(this.app.services, { email: this.member.email, password: FIXTURE_PASSWORD });
  }

  redeemCoupon(couponId: string) {
    const holding = this.holdings.find((item) => item.couponId === couponId);
    if (holding?.state !== 'active') return createErrorResponse(409, 'coupon_used');
    const usedAt = formatInstant(this.app.serverClock.getNowMs());
    return Object.assign(holding, { state: 'used', usedAt, useCount: 1 });
  }

  private onMemberRequest(
    method: string,
    path: string | RegExp,
    handler: (request: FakeRequest) => unknown,
  ): void {
    this.app.server.on(method, path, (request) =>
      this.auth.hasUser && request.headers.Authorization
        ? handler(request)
        : createErrorResponse(401, 'unauthenticated'),
    );
  }
}
