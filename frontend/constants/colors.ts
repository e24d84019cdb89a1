/** Pictures sit on a light tile in both themes, so these colors do not vary. */
const fixedColors = {
  success: '#2F7358',
  onSuccess: '#FFFFFF',
  pictureTile: '#E8EEF7',
  pictureTileDone: '#E7F1EC',
  pictureTileWarm: '#FDF0E1',
  pictureTileWhite: '#FFFFFF',
  pictureTileReward: '#FBE7B2',
  onPictureTile: '#264874',
  switchThumb: '#FFFFFF',
};

export const lightColors = {
  ...fixedColors,
  background: '#F5F7FA',
  surface: '#FFFFFF',
  separator: '#DFE4EC',
  outline: '#858FA3',
  text: '#111827',
  textSecondary: '#667085',
  accent: '#B8473F',
  onAccent: '#FFFFFF',
  accentTint: '#FDECEC',
  successText: '#2F7358',
  successTint: '#E7F1EC',
  warningText: '#755D1D',
  warningTint: '#FDF5E3',
  infoText: '#264874',
  infoTint: '#E8EEF7',
  rewardBackground: '#FFF4DB',
  rewardRing: '#FBE7B2',
  stripTile: '#FFFFFF',
  backdrop: 'rgba(17, 24, 39, 0.45)',
  shadow: 'rgba(17, 24, 39, 0.12)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#131313',
  surface: '#262626',
  separator: '#38393F',
  outline: '#7C7D85',
  text: '#F5F5F5',
  textSecondary: '#A3A3A3',
  accent: '#F08A81',
  onAccent: '#131313',
  accentTint: '#3D2624',
  successText: '#7FCBA8',
  successTint: '#1E3329',
  warningText: '#EBCB7A',
  warningTint: '#3A3018',
  infoText: '#B4CCEF',
  infoTint: '#1E2B3D',
  rewardBackground: '#211A0B',
  rewardRing: '#54421A',
  stripTile: '#E8EEF7',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};
