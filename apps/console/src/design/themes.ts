import './page.css';

import { useTheme } from '@mui/material';
import { type Palette, PALETTES } from '@petcare/mobile/src/design/colors';
import { RADIUS, SHADOW } from '@petcare/mobile/src/design/metrics';
import type { RaThemeOptions } from 'react-admin';

export const FONT_NAME = 'Noto Sans Thai';

// Thai stacks vowels and tone marks, which a tighter line would clip.
const typeStyle = (fontSize: number, fontWeight = 400): Record<string, number> => ({
  fontSize,
  fontWeight,
  lineHeight: 1.5,
});

function consoleTheme(mode: keyof typeof PALETTES): RaThemeOptions {
  const colors = PALETTES[mode];
  const line = `1px solid ${colors.border}`;
  const field = { variant: 'outlined', margin: 'none', size: 'small', fullWidth: true } as const;
  const alert = (ink: string, tint: string): object => ({
    color: colors.text,
    backgroundColor: tint,
    '& .MuiAlert-icon': { color: ink },
  });
  return {
    palette: {
      mode,
      primary: { main: colors.brand },
      secondary: { main: colors.brand },
      success: { main: colors.success },
      warning: { main: colors.warning },
      error: { main: colors.error },
      info: { main: colors.brand },
      background: { default: colors.page, paper: colors.card },
      text: { primary: colors.text, secondary: colors.textSecondary },
      divider: colors.border,
    },
    shape: { borderRadius: RADIUS.control },
    sidebar: { width: 232, closedWidth: 64 },
    typography: {
      fontFamily: `'${FONT_NAME}', system-ui, sans-serif`,
      h4: typeStyle(32, 700),
      h5: typeStyle(24, 700),
      h6: typeStyle(17, 700),
      body1: typeStyle(15),
      body2: typeStyle(14),
      subtitle2: typeStyle(14, 600),
      caption: typeStyle(12),
      button: { ...typeStyle(14, 600), textTransform: 'none' },
    },
    components: {
      MuiPaper: { styleOverrides: { root: { backgroundImage: 'none' } } },
      MuiAppBar: {
        styleOverrides: {
          root: {
            '&&': { background: colors.card, color: colors.text, boxShadow: 'none', borderBottom: line },
          },
        },
      },
      MuiCard: {
        styleOverrides: { root: { borderRadius: RADIUS.card, border: line, boxShadow: SHADOW.card } },
      },
      MuiButton: {
        defaultProps: { disableElevation: true },
        styleOverrides: {
          containedPrimary: { '&:not(:disabled)': { background: colors.action, color: colors.onAction } },
        },
      },
      // Clear of the vowels that Thai writes below the line.
      MuiLink: { styleOverrides: { root: { textUnderlineOffset: '0.35em' } } },
      MuiTextField: { defaultProps: field },
      MuiFormControl: { defaultProps: field },
      MuiAutocomplete: { defaultProps: { fullWidth: true } },
      MuiOutlinedInput: {
        styleOverrides: {
          root: { background: colors.card },
          notchedOutline: { borderColor: colors.inputBorder },
        },
      },
      MuiTableCell: {
        styleOverrides: {
          root: { borderBottom: line, '&&': { padding: '10px 16px' } },
          head: { '&&&': { background: colors.quiet, fontWeight: 600, whiteSpace: 'nowrap' } },
        },
      },
      MuiAlert: {
        styleOverrides: {
          standardInfo: alert(colors.brand, colors.brandTint),
          standardSuccess: alert(colors.success, colors.successTint),
          standardWarning: alert(colors.warning, colors.warningTint),
          standardError: alert(colors.error, colors.errorTint),
        },
      },
      RaLayout: {
        styleOverrides: {
          root: { minWidth: 0, '& .RaLayout-content': { padding: '8px 24px 32px 16px', minWidth: 0 } },
        },
      },
      RaList: {
        styleOverrides: {
          root: {
            '& .RaList-content': { marginTop: 12, overflow: 'auto' },
            '& .filter-field .MuiFormControl-root': { marginBlock: 0 },
          },
        },
      },
      RaMenuItemLink: {
        styleOverrides: {
          root: {
            margin: '2px 8px',
            paddingLeft: 12,
            minHeight: 44,
            borderRadius: RADIUS.control,
            '&.RaMenuItemLink-active': {
              background: colors.brandTint,
              color: colors.brand,
              fontWeight: 600,
              '& svg': { color: colors.brand },
            },
          },
        },
      },
      // Unknown text is stored as empty, where react-admin would send null.
      RaTextInput: { defaultProps: { parse: (text: string) => text } },
    },
  };
}

export const THEMES = { light: consoleTheme('light'), dark: consoleTheme('dark') };

/** The app's colours, in the console's current mode. */
export const usePalette = (): Palette => PALETTES[useTheme().palette.mode];
