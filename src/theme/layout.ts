export const spacing = { xxs: 4, xs: 6, sm: 8, md: 12, lg: 16, gutter: 20, section: 24 } as const;

export const radii = { badge: 8, control: 12, card: 16, featureCard: 20, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 56, iconTile: 48, header: 64, tabBar: 60 } as const;
