import { fontFamily } from './type';

export function navigationTheme({ dark, colors }) {
  const font = (weight) => ({ fontFamily: fontFamily(weight), fontWeight: 'normal' });
  return {
    dark,
    colors: {
      primary: colors.text,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
    fonts: { regular: font(400), medium: font(600), bold: font(700), heavy: font(800) },
  };
}
