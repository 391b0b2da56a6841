const SHARED_COLORS = {
  accent: '#D5335E',
  onAccent: '#FFFFFF',
  /** Text and icons over a picture. */
  onPicture: '#FFFFFF',
  onPictureSecondary: '#E6E6E9',
  pictureScrim: 'rgba(0, 0, 0, 0.72)',
  pictureGradient: ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.82)'],
  pictureTrack: 'rgba(255, 255, 255, 0.35)',
  pictureBackground: '#000000',
  /** The play button on a picture. */
  pictureButton: '#FFFFFF',
  onPictureButton: '#232323',
  privateBackground: '#2B1B4D',
  privateSurface: '#41306B',
  privateText: '#FFFFFF',
  privateTextSecondary: '#CFC3EE',
  remoteGradient: ['#46203F', '#1D1119', '#0F0F0F'],
  toast: '#2E2E31',
  onToast: '#FFFFFF',
  onToastSecondary: '#CFCFD4',
  onToastAccent: '#FF8AA6',
};

export const COLORS_BY_SCHEME = {
  light: {
    ...SHARED_COLORS,
    background: '#FFFFFF',
    surface: '#F7F7F7',
    sheet: '#FFFFFF',
    fill: '#EBEBEB',
    /** The selected segment, on `fill`. */
    raisedFill: '#FFFFFF',
    border: '#E2E2E4',
    track: '#D4D4D8',
    text: '#232323',
    textSecondary: '#68686F',
    accentText: '#D5335E',
    accentSoft: 'rgba(213, 51, 94, 0.08)',
    errorText: '#C62828',
    shadow: '0 2px 14px rgba(0, 0, 0, 0.16)',
    translucentSurface: 'rgba(255, 255, 255, 0.97)',
    shimmer: ['#EBEBEB', '#F7F7F7', '#EBEBEB'],
    tints: [
      {background: '#FBE5EB', foreground: '#B92750'},
      {background: '#E3EDFA', foreground: '#1F62B8'},
      {background: '#E1F2EA', foreground: '#187452'},
      {background: '#F8EDDF', foreground: '#975708'},
      {background: '#EEE8FA', foreground: '#6F42C1'},
    ],
  },
  dark: {
    ...SHARED_COLORS,
    background: '#0F0F0F',
    surface: '#212121',
    sheet: '#212121',
    fill: '#323232',
    raisedFill: '#565659',
    border: '#353535',
    track: '#48484B',
    text: '#FFFFFF',
    textSecondary: '#A8A8AE',
    accentText: '#FF6B8F',
    accentSoft: 'rgba(255, 107, 143, 0.11)',
    errorText: '#FF8A80',
    shadow: '0 2px 14px rgba(0, 0, 0, 0.6)',
    translucentSurface: 'rgba(38, 38, 38, 0.98)',
    shimmer: ['#2C2C2C', '#3B3B3B', '#2C2C2C'],
    tints: [
      {background: '#41202A', foreground: '#FF8AA6'},
      {background: '#1C2E47', foreground: '#8AB8F5'},
      {background: '#18352A', foreground: '#6FD3A7'},
      {background: '#3D2D17', foreground: '#F0B865'},
      {background: '#302648', foreground: '#BDA2F5'},
    ],
  },
};

/**
 * Picks a stable tint for a tile that has no picture.
 *
 * @param {typeof COLORS_BY_SCHEME.light} colors
 * @param {string} text
 * @returns {{background: string, foreground: string}}
 */
export function selectTint(colors, text) {
  const checksum = [...text.slice(0, 32)].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return colors.tints[checksum % colors.tints.length];
}
