export const FONT_SOURCES = {
  'Lato-Regular': require('../../assets/fonts/Lato-Regular.ttf'),
  'Lato-Bold': require('../../assets/fonts/Lato-Bold.ttf'),
  'Lato-Black': require('../../assets/fonts/Lato-Black.ttf'),
};
