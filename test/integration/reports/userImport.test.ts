import { IMPORT_BATCH_ROWS, inGroupsOf, MAX_IMPORT_ROWS } from '@stowgate/shared';
import { afterAll, expect, test } from 'vitest';

import { newCompany, newDevice } from '../../support/company';
import { startTestStack } from '../../support/stack';

const stack = await startTestStack();
afterAll(stack.stop);
const company = await newCompany(stack);
const { admin } = company;
const salesId = await company.addGroup({ name: 'Sales' });

const plan = (file, by = admin) =>
    by.call('planUserImport', { csvBase64: Buffer.from(file).toString('base64'), timeZone: 'Europe/Berlin' });

async function carryOut({ rows }, by = admin) {
    for (const batch of inGroupsOf(IMPORT_BATCH_ROWS, rows)) {
        await by.call('importUsers', {
            create: batch.flatMap((row) => row.user ?? []),
            update: batch.flatMap((row) => row.edit ?? []),
        });
    }
}

const HEADER = 'User ID,Name,E-mail,Password,Quota (GB),Group,Role,Access ends';
const CLEAN = `${HEADER}\nj.mueller,"Müller, Jörg",jm@acme.example,,0.5,Sales,user,\nsato,佐藤 花,sato@partner.example,,1,,guest,2099-03-31\n`;
const EXPECTED = [
    {
        loginId: 'j.mueller',
        name: 'Müller, Jörg',
        email: 'jm@acme.example',
        quotaBytes: 500_000_000,
        groupId: salesId,
        role: 'user',
        accessEndsAt: null,
    },
    {
        loginId: 'sato',
        name: '佐藤 花',
        quotaBytes: 1_000_000_000,
        groupId: null,
        role: 'guest',
        accessEndsAt: new Date('2099-03-31T23:59:59.999+02:00'),
    },
];

test.each([
    ['a clean file', CLEAN],
    [
        'Excel: a byte order mark, CRLF and US dates',
        `\uFEFF${CLEAN.replaceAll('\n', '\r\n').replace('2099-03-31', '3/31/2099')}`,
    ],
    ['Google Sheets: no line break at the end', CLEAN.trim().replaceAll('\n', '\r\n')],
    [
        'Numbers: a table name, empty rows and columns',
        `Table 1\n${CLEAN.replaceAll('\n', ',,\n')},,,,,,,,,\n,,,,,,,,,\n`,
    ],
    ['UTF-16 with tabs', Buffer.from(`\uFEFF${CLEAN.replace(/,(?! )/g, '\t').replaceAll('\n', '\r\n')}`, 'utf16le')],
    ['decomposed accents', CLEAN.normalize('NFD')],
    ['full-width digits and letters', CLEAN.replace(',1,,guest', ',１,,ｇｕｅｓｔ')],
    ['mixed line breaks', CLEAN.replace('\n', '\r\n')],
    [
        'semicolons, a title row, blank rows, and headings in other case and order',
        '\uFEFFStaff, January;;\r\n\r\nROLE;email;user_id;NAME;quota;End date;GROUP\r\n;;;;;;\r\n' +
            'User;jm@acme.example; J.Mueller ;Müller, Jörg;0,5;;sales\r\n\r\nGuest;sato@partner.example;sato;佐藤 花;1 GB;31.03.2099;\r\n',
    ],
])('%s gives the same users', async (_kind, file) => {
    expect((await plan(file)).rows.map((row) => row.user ?? row)).toMatchObject(EXPECTED);
});

test.each([
    ['Windows-1252', Buffer.from(`${HEADER}\njm,Jörg,jm@acme.example`, 'latin1'), 'not Unicode text'],
    ['a workbook', Buffer.from('PK\x03\x04\x14\0\x06\0\x08\0\xb5"\xfe', 'latin1'), 'not Unicode text'],
    ['no headings', 'jm,Jörg,jm@acme.example', 'No row of headings'],
    ['an empty file', '', 'No row of headings'],
    ['headings alone', HEADER, 'no users'],
    [
        'an open quotation mark',
        `${HEADER}\na,A,a@acme.example\nb,"B,b@acme.example\nc,C,c@acme.example`,
        'Row 3 has a quotation mark',
    ],
    ['a doubled column', 'ID,User ID,Name\n1,a,A', 'Two columns could both be "User ID"'],
    ['too many rows', `${HEADER}\n${'a,A\n'.repeat(MAX_IMPORT_ROWS + 1)}`, 'at most 2,000 rows'],
    ['too many bytes', 'x'.repeat(1_000_010), 'at most 1 MB'],
])('%s is refused with its cause', async (_kind, file, cause) => {
    await expect(plan(file)).rejects.toThrow(cause);
});

test('headings that come again are skipped, but never a person whose cells read like them', async () => {
    const { rows } = await plan([HEADER, 'ID1001,Ida,ida@acme.example,Password-2027', HEADER].join('\n'));
    expect(rows).toMatchObject([{ line: 2, outcome: 'create', user: { loginId: 'id1001' } }]);
});

test('a dry run names what is wrong with each row, and changes nothing', async () => {
    const faults = {
        'a,A,not-an-address': 'E-mail: Enter an e-mail address',
        'b,B,b@acme.example,abc': 'Password: At least 10 characters',
        'c,C,c@acme.example,,1.000': 'could mean thousands or decimals',
        'd,D,d@acme.example,,,Legal': 'There is no group "Legal"',
        'e,E,e@acme.example,,,,boss': '"boss" is not user, admin or guest',
        'f,F,f@acme.example,,,,guest': "Choose the last day of the guest's access",
        'g,G,g@acme.example,,,,guest,03/04/2099': 'could have the day or the month first',
        'h,,h@acme.example': 'Name is missing',
        'A,Again,a@acme.example': 'Row 2 has the same user ID',
        'i,I,i@acme.example,,,,user,,extra': 'more cells than there are headings',
        'admin,,,,,,user': 'cannot change your own role',
    };
    const { rows } = await plan([HEADER, ...Object.keys(faults)].join('\n'));
    expect(rows.map(({ line, outcome, notes }) => [line, outcome, notes[0]])).toEqual(
        Object.values(faults).map((fault, index) => [index + 2, 'fault', expect.stringContaining(fault)]),
    );
    expect((await stack.db.users.where('companyId', '==', company.id).get()).size).toBe(1);
});

test('a known ID is updated where the file differs, and keeps its password and the rest', async () => {
    const ann = await company.addUser('ann');
    const planned = await plan('User ID,Password,Quota (GB),Group,Desk\nann,Another-password-1,25,,B12');
    expect(planned).toMatchObject({
        ignoredColumns: ['Desk'],
        rows: [
            {
                outcome: 'update',
                notes: ['Quota (GB): 10 GB → 25 GB', 'The password is not used, since this user exists'],
            },
        ],
    });
    await carryOut(planned);
    expect(await ann.stored()).toMatchObject({ quotaBytes: 25_000_000_000, groupId: await company.staffGroupId() });
    expect((await stack.post('signIn', { ...ann.login, device: ann.device })).status).toBe(200);
});

test('500 users import, and importing them again changes nothing', { timeout: 300_000 }, async () => {
    const big = await newCompany(stack);
    const file = [HEADER, ...Array.from({ length: 500 }, (_row, n) => `u${n},User ${n},u${n}@acme.example`)].join(
        '\r\n',
    );
    const planned = await plan(file, big.admin);
    await carryOut(planned, big.admin);
    const sizeOf = async (name) => (await stack.db[name].where('companyId', '==', big.id).count().get()).data().count;
    const logged = await sizeOf('auditEvents');

    // As after a lost reply.
    await carryOut({ rows: planned.rows.slice(0, 3) }, big.admin);
    expect(new Set((await plan(file, big.admin)).rows.map(({ outcome }) => outcome))).toEqual(new Set(['unchanged']));
    expect([await sizeOf('users'), await sizeOf('auditEvents')]).toEqual([501, logged]);

    const { loginId, password } = planned.rows.at(-1).user;
    const { refusal } = await stack.post('signIn', { company: big.code, user: loginId, password, device: newDevice() });
    expect(refusal.code).toBe('password_expired');
});
