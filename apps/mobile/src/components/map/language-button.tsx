import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Tappable } from '@/components/controls/tappable';
import { Text } from '@/components/controls/text';
import { MIN_TOUCH, SPACE } from '@/design/metrics';
import { chooseLanguage, useLanguage } from '@/i18n/i18n';

/** Names the other language in that language, for someone who cannot read this one. */
export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const other = useLanguage() === 'th' ? 'en' : 'th';
  return (
    <Tappable
      aria-label={t('map.switchLanguage')}
      accessibilityLanguage={other}
      onPress={() => chooseLanguage(other)}
      style={styles.button}
    >
      <Text variant="label" color="brand" centered>
        {t('map.otherLanguage')}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minWidth: MIN_TOUCH + SPACE.sm, paddingHorizontal: SPACE.md },
});
