export const colors = {
    canvas: '#080D14',
    inset: '#0D141E',
    card: '#121B28',
    raised: '#192435',
    brand: '#5CA8FF',
    brandBright: '#8FC4FF',
    brandTint: '#16304F',
    accent: '#6FE3C1',
    danger: '#FF7A85',
    success: '#57D98A',
    warning: '#F7C04A',
    text: '#F4F7FB',
    secondary: '#A3B0C2',
    faint: '#8997AB',
    border: '#26344A',
    borderStrong: '#374863',
    scrim: 'rgba(3, 6, 11, 0.8)',
} as const;

/** An ink and the tint that it reads well on. */
export const tones = {
    brand: { ink: colors.brandBright, tint: colors.brandTint },
    accent: { ink: colors.accent, tint: '#12352F' },
    success: { ink: colors.success, tint: '#123222' },
    warning: { ink: colors.warning, tint: '#382D12' },
    danger: { ink: colors.danger, tint: '#3A1A22' },
    neutral: { ink: colors.secondary, tint: '#1F2B3E' },
} as const;
export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const radius = { sm: 10, md: 14, lg: 20, xl: 28, pill: 999 } as const;

export const type = {
    display: { fontSize: 34, lineHeight: 40, fontWeight: '800' },
    title: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
    heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
    body: { fontSize: 16, lineHeight: 24 },
    rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
    label: { fontSize: 14, lineHeight: 19 },
    caption: { fontSize: 12, lineHeight: 17 },
    overline: { fontSize: 12, lineHeight: 17, fontWeight: '700', letterSpacing: 1.2, textTransform: 'uppercase' },
} as const;

export const shadows = {
    floating: '0 10px 28px rgba(0, 0, 0, 0.45)',
    focus: '0 0 0 3px rgba(92, 168, 255, 0.25)',
} as const;

export const TOUCH_TARGET_PT = 44;
/** The height of a page's header without a subtitle. */
export const HEADER_PT = 48;
export const WIDE_FROM_PT = 1024;
/** What a list leaves free at its end, so that the Transfers button never covers its last row. */
export const FLOATING_CLEARANCE_PT = 88;
/** The height of the tab bar with its margins, above the home bar. */
export const TAB_BAR_PT = 80;
