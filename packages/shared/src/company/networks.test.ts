import { expect, test } from 'vitest';

import { canonicalAddress, pastedRangesSchema, siteOfAddress } from './networks';

const sites = [
    { name: 'Office', cidrs: ['203.0.113.0/24'] },
    { name: 'Lab', cidrs: ['2001:db8:1::/48', '198.51.100.7/32'] },
];

test.each([
    ['203.0.113.255', 'Office'],
    ['::ffff:203.0.113.9', 'Office'],
    ['2001:db8:1::5', 'Lab'],
    ['198.51.100.7', 'Lab'],
    ['203.0.114.0', undefined],
    ['2001:db8:2::5', undefined],
    ['unknown', undefined],
])('%s belongs to the site %s', (ip, name) => {
    expect(siteOfAddress(sites, ip)?.name).toBe(name);
});

test('IPv4 inside IPv6 is spelled as IPv4', () => {
    expect(canonicalAddress('::ffff:203.0.113.9')).toBe('203.0.113.9');
});

test('ranges may be pasted with commas, spaces or line breaks, and an address may be bare', () => {
    const pasted =
        ' 203.0.113.0/24,198.51.100.7;\t2001:DB8:1:0::/48\r\n2001:db8::1 , 203.0.113.9/24 ::ffff:192.0.2.0/120\n';
    expect(pastedRangesSchema.parse(pasted)).toEqual([
        '203.0.113.0/24',
        '198.51.100.7/32',
        '2001:db8:1::/48',
        '2001:db8::1/128',
        '192.0.2.0/24',
    ]);
});

test.each([
    '203.0.113.0/33',
    '203.0.113.256',
    '203.0.113',
    '010.0.0.0/8',
    '10.0.0.0/',
    '10.0.0.0/8/8',
    '10.0.0.1-10.0.0.9',
    '2001:db8::/129',
    '::ffff:10.0.0.0/8',
    'fe80::1%eth0',
    'office.example',
])('the wrong range %s is named', (wrong) => {
    const { error } = pastedRangesSchema.safeParse(`192.0.2.0/24, ${wrong}`);
    expect(error?.issues.map(({ message }) => message)).toEqual([expect.stringContaining(`"${wrong}" is not`)]);
});

test('a site needs a range, and has a stated limit', () => {
    expect(() => pastedRangesSchema.parse(' ,\n')).toThrow('Enter at least one');
    expect(() => pastedRangesSchema.parse('192.0.2.1 '.repeat(501))).toThrow('at most 500 ranges');
});
