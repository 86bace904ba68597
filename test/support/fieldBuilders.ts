import { aProductLine, saved } from './builders';

export function anIncident(fields = {}) {
  return saved({
    date: '2027-06-10',
    plotId: 'north',
    kind: 'pest',
    severity: 2,
    description: 'Aphids on the ears',
    status: 'open',
    treatmentIds: [],
    closedOn: null,
    trapId: null,
    ...fields,
  });
}

export function aTrap(fields = {}) {
  return saved({
    id: 'trap',
    plotId: 'north',
    name: 'Gate trap',
    pest: 'Olive fly',
    threshold: 20,
    archived: false,
    ...fields,
  });
}

export function aTrapCount(fields = {}) {
  return saved({ trapId: 'trap', date: '2027-06-10', count: 5, threshold: 20, ...fields });
}

export function aMessage(fields = {}) {
  return saved({
    text: 'Mildew risk',
    isAlert: false,
    sentAt: '2027-06-14T08:00:00.000Z',
    ...fields,
  });
}

export function aRecommendation(fields = {}) {
  return saved({
    crop: 'soft-wheat',
    areaHa: '2.5',
    tankVolumeL: '500',
    lines: [aProductLine()],
    plotIds: ['north'],
    from: '2027-06-15',
    until: '2027-06-20',
    reason: 'Aphids over the threshold',
    signer: { name: 'Advisor', taxId: '', ropoNumber: '', signedOn: '2027-06-15', byOwner: null },
    signedSprayRate: null,
    state: 'open',
    declinedBecause: '',
    ...fields,
  });
}
