import React from 'react';
import { View } from 'react-native';
import Icon from '../../Components/Icon';
import { createThemedStyles } from '../../context/ThemeContext';
import { useIsSmallScreen } from '../../Hooks/useIsSmallScreen';
import { radius, spacing } from '../../theme';

function CardsIllustration() {
  const styles = useStyles();
  if (useIsSmallScreen()) {
    return null;
  }
  return (
    <View aria-hidden style={styles.stack}>
      {[styles.backCard, styles.middleCard, styles.frontCard].map(
        (cardStyle, index) => (
          <View key={index} style={[styles.card, cardStyle]}>
            <View
              style={[
                styles.tile,
                cardStyle !== styles.frontCard && styles.backTile,
              ]}
            >
              {cardStyle === styles.frontCard && (
                <Icon name="key-variant" color="primary" />
              )}
            </View>
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
        ),
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  stack: {
    width: 228,
    height: 144,
    marginTop: spacing.xl,
    marginBottom: spacing.lg,
  },
  card: {
    position: 'absolute',
    width: 228,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 16px -6px ${colors.shadow}`,
  },
  backCard: { top: 12, transform: [{ rotate: '-8deg' }] },
  middleCard: { top: 38, transform: [{ rotate: '4deg' }] },
  frontCard: { top: 66 },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.icon,
    backgroundColor: colors.primaryTint,
  },
  backTile: { backgroundColor: colors.successTint },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '82%',
    height: 10,
    borderRadius: 3,
    backgroundColor: colors.fill,
  },
  shortLine: { width: '50%' },
}));

export default CardsIllustration;
