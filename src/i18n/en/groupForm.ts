export const groupForm = {
  createTitle: 'New group',
  editTitle: 'Edit the group',
  stepLabel: 'Step {{number}} of {{total}}: {{name}}',
  steps: { about: 'About', shares: 'Shares', dates: 'Dates', summary: 'Summary' },
  name: { label: 'Group name', placeholder: 'Such as Merkato Traders' },
  description: {
    label: 'Description (optional)',
    placeholder: 'Who is it for, and what are you saving toward?',
    length: '{{length}} of {{maximum}} characters',
  },
  visibility: {
    label: 'Who can join',
    private: 'People with your join code ask, and you approve each one.',
    public: 'Anyone, from Discover. A reviewer verifies the group first.',
  },
  shareAmount: { label: 'Amount per share', hint: 'What one share pays in every round.' },
  totalShares: {
    label: 'Total shares',
    hint: 'From {{minimum}} to {{maximum}}. Each share wins once, so this is also the number of rounds.',
  },
  maxSharesPerMember: { label: 'Limit per member', hint: 'The most shares one person can hold' },
  organizerShareCount: { label: 'My shares', hint: 'You hold at least one' },
  pot: { label: 'Pot each round', formula: '{{amount}} × {{shares}}' },
  cycle: { label: 'How often members pay' },
  startDate: { label: 'Start date', hint: 'The first dues and the first draw are on this day.' },
  drawTime: {
    label: 'Draw time',
    hint: {
      night: 'That is {{time}} at night on the Ethiopian clock.',
      morning: 'That is {{time}} in the morning on the Ethiopian clock.',
      afternoon: 'That is {{time}} in the afternoon on the Ethiopian clock.',
      evening: 'That is {{time}} in the evening on the Ethiopian clock.',
    },
  },
  summary: {
    schedule: 'Schedule',
    myContribution: 'You pay each round',
    acceptanceNotice:
      'If you change the amount, the cycle or the total shares, or move the first draw earlier, every member must accept again before you can start.',
    reviewNotice:
      'If you change the name, description, amount, cycle or total shares, the group leaves Discover until a reviewer approves it again.',
    publicNotice:
      "A reviewer checks a public group before anyone can join. You can't edit it until they answer.",
  },
  actions: {
    previous: 'Previous',
    create: 'Create the group',
    saveChanges: 'Save changes',
    saveDraft: 'Save as a draft',
  },
  saved: { draft: 'Draft saved', changes: 'Changes saved' },
  discard: {
    title: 'Leave without saving?',
    message: 'What you have entered will be lost.',
    confirm: 'Discard',
    keep: 'Keep editing',
  },
} as const;
