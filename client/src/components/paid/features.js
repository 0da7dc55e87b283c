/** What the subscription adds, as the More tab and the paywall list it. */
export const PAID_FEATURES = [
  {
    screen: 'Plan',
    icon: 'calendar',
    tone: 'good',
    title: 'plan.title',
    detail: 'paid.planDetail',
  },
  {
    screen: 'Health',
    icon: 'pulse',
    tone: 'info',
    title: 'health.title',
    detail: 'paid.healthDetail',
  },
];
