import { signatureOf, signerFrom, signingOn } from '@notebook/domain/recommendations/signing';

import { readCampaignBook } from '../../app/src/database/queries/campaignBooks';
import { readMembers } from '../../app/src/database/queries/members';
import { closeCampaign } from '../../app/src/database/saveCampaigns';
import { unlinkMember } from '../../server/src/database/queries/members';
import { aTreatment, saved } from '../support/builders';
import { printedHtmlOf, tablesOfPdf } from '../support/pdf';
import { startSharedFarm } from './faultyPhone';

const elena = {
  displayName: 'Elena Soto',
  role: 'advisor',
  taxId: '54362315K',
  ropoNumber: '141AS',
};
const ownAccount = /cuenta de la explotación/;

async function start() {
  const { server, farmer, advisor } = await startSharedFarm();
  const accountOf = (phone) => server.signIn(phone.user.email);
  const pdf = () => printedHtmlOf(readCampaignBook(farmer.db, 'farm', 'farm-2027'));

  async function syncBoth() {
    for (const phone of [farmer, advisor, farmer]) await phone.sync();
  }

  async function setProfile(phone, profile) {
    await (await accountOf(phone)).patch('/me', profile);
    await syncBoth();
  }

  await setProfile(advisor, elena);
  return {
    farmer,
    advisor,
    setProfile,
    pdf,
    advisors: () => tablesOfPdf(pdf())['1.4 Asesor, agrupación o entidad de asesoramiento'],
    validation: () =>
      tablesOfPdf(pdf())['3.1 bis Actuaciones objeto de asesoramiento: alternativas químicas'][0][
        'Validación del asesor'
      ],

    async signAsElena(phone, stored = {}) {
      await setProfile(phone, elena);
      const treatment = aTreatment();
      const signer = signingOn(
        signerFrom(elena, '2027-06-02'),
        readMembers(phone.db, 'farm'),
        phone.user.id,
      );
      phone.save('records', treatment);
      phone.save('signatures', saved(signatureOf(treatment, { ...signer, ...stored })));
      await syncBoth();
    },
    async close() {
      closeCampaign(farmer.local, { farmId: 'farm', year: 2027 });
      await syncBoth();
    },
    async unlink() {
      unlinkMember(server.db, 'farm', advisor.user.id);
      await syncBoth();
    },
    async handOverToAdvisor() {
      const { body } = await (
        await accountOf(farmer)
      ).post('/farms/farm/invites', { kind: 'hand-over' });
      await (await accountOf(advisor)).post('/invites/accept', { code: body.code });
      await syncBoth();
      expect(readMembers(farmer.db, 'farm')).toContainEqual(
        expect.objectContaining({ userId: advisor.user.id, role: 'owner' }),
      );
    },
  };
}

describe('an advisor’s NIF and ROPO number', () => {
  const numbersOn = (phone) =>
    readMembers(phone.db, 'farm')
      .flatMap(({ taxId, ropoNumber }) => [taxId, ropoNumber])
      .filter(Boolean);

  test('are in the farmer’s PDF before the advisor has signed anything', async () => {
    const farm = await start();

    expect(farm.advisors()).toMatchObject([
      { NIF: '54362315K', 'Nº de identificación (ROPO)': '141AS' },
    ]);
  });

  test('leave the farmer’s phone with the link', async () => {
    const farm = await start();

    await farm.unlink();

    expect(numbersOn(farm.farmer)).toEqual([]);
  });

  test('are not sent once the account is a farmer’s, whose profile hides them', async () => {
    const farm = await start();

    await farm.setProfile(farm.advisor, { role: 'farmer' });

    expect(numbersOn(farm.farmer)).toEqual([]);
  });

  test('are not sent for the farm’s owner', async () => {
    const farm = await start();

    await farm.setProfile(farm.farmer, { role: 'advisor', taxId: '12345678Z', ropoNumber: '999' });

    expect(numbersOn(farm.advisor)).toEqual(['54362315K', '141AS']);
  });

  test('stay in a closed campaign after they change, and after the link ends', async () => {
    const farm = await start();
    await farm.close();
    const asClosed = farm.pdf();

    await farm.setProfile(farm.advisor, { ropoNumber: '142AS' });
    expect(farm.pdf()).toBe(asClosed);
    await farm.unlink();

    expect(farm.pdf()).toBe(asClosed);
    expect(asClosed).toContain('141AS');
  });
});

describe('a signature', () => {
  test('by the farm’s own account in its advisor’s name says so, also after a hand-over', async () => {
    const farm = await start();

    await farm.signAsElena(farm.farmer);
    expect(farm.validation()).toMatch(ownAccount);
    await farm.handOverToAdvisor();

    expect(farm.validation()).toMatch(ownAccount);
  });

  test('by a linked advisor stays theirs when they take the farm over', async () => {
    const farm = await start();
    await farm.signAsElena(farm.advisor);

    await farm.handOverToAdvisor();

    expect(farm.validation()).toBe('Elena Soto, ROPO 141AS, 02/06/2027');
  });

  test('by the farm’s own account does not replace the numbers of the advisor whose name it has', async () => {
    const farm = await start();

    await farm.signAsElena(farm.farmer, { ropoNumber: '999' });

    expect(farm.advisors()).toMatchObject([
      { 'Nº de identificación (ROPO)': '141AS', 'Origen de los datos': 'Cuenta del asesor' },
      { 'Nº de identificación (ROPO)': '999', 'Origen de los datos': 'Cuenta de la explotación' },
    ]);
  });

  test('of the first release, which kept no account, goes by who owned the farm at closing', async () => {
    const farm = await start();
    await farm.signAsElena(farm.farmer, { byOwner: null });
    await farm.close();
    const asClosed = farm.pdf();

    await farm.handOverToAdvisor();

    expect(farm.validation()).toMatch(ownAccount);
    expect(farm.pdf()).toBe(asClosed);
  });
});
