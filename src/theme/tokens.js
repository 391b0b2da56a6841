export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16};

export const radius = {
  thumbnail: 8,
  card: 12,
  miniPlayer: 16,
  sheet: 20,
  pill: 999,
};

export const MIN_TOUCH_SIZE = 44;

/** The width at which forms and sheets stop growing on wide screens. */
export const MAX_CONTENT_WIDTH = 560;

/** The text scale limit for bars and overlays, whose height is fixed. */
export const MAX_BAR_FONT_SCALE = 1.3;

const REGULAR = 'Lato-Regular';
const BOLD = 'Lato-Bold';
const BLACK = 'Lato-Black';

export const typography = {
  tabTitle: {fontFamily: BLACK, fontSize: 28, lineHeight: 34},
  headline: {fontFamily: BLACK, fontSize: 22, lineHeight: 28},
  sheetTitle: {fontFamily: BOLD, fontSize: 20, lineHeight: 26},
  section: {fontFamily: BOLD, fontSize: 17, lineHeight: 22},
  body: {fontFamily: REGULAR, fontSize: 15, lineHeight: 21},
  bodyBold: {fontFamily: BOLD, fontSize: 15, lineHeight: 21},
  secondary: {fontFamily: REGULAR, fontSize: 13, lineHeight: 18},
  secondaryBold: {fontFamily: BOLD, fontSize: 13, lineHeight: 18},
  label: {fontFamily: REGULAR, fontSize: 12, lineHeight: 16},
  labelBold: {fontFamily: BOLD, fontSize: 12, lineHeight: 16},
};
