import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import HeaderPanel from '../../Components/HeaderPanel';
import ServiceIcon from '../../Components/ServiceIcon';
import { CATEGORY_LABELS } from '../../Constants/labels';
import { describeMonthlyCost } from '../../Domain/money';
import { useIsLargeText } from '../../Hooks/useIsLargeText';
import { useIsSmallScreen } from '../../Hooks/useIsSmallScreen';
import { MAX_FIXED_FONT_SCALE, spacing } from '../../theme';
import { joinParts } from '../../Utils/text';

const MAX_TITLE_LENGTH = 24;
// The characters of name and price that fit on one line.
const MAX_SIDE_BY_SIDE_LENGTH = 18;

function CardSummary({ service }) {
  const { value, valueCaption } = describeMonthlyCost(service);
  const isSmallScreen = useIsSmallScreen();
  const isLargeText = useIsLargeText();
  const isStacked =
    isSmallScreen ||
    isLargeText ||
    service.name.length + (value?.length ?? 0) > MAX_SIDE_BY_SIDE_LENGTH;
  return (
    <HeaderPanel>
      <View style={styles.row}>
        <ServiceIcon
          name={service.name}
          catalogId={service.catalogId}
          size={64}
        />
        <View style={[styles.texts, !isStacked && styles.columns]}>
          <View style={styles.names}>
            <AppText
              role="heading"
              variant={
                service.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'
              }
              color="onHeader"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {service.name}
            </AppText>
            <AppText color="onHeaderSecondary">
              {joinParts([service.plan, CATEGORY_LABELS[service.category]])}
            </AppText>
          </View>
          <View
            accessible
            style={isStacked ? styles.costLine : styles.costColumn}
          >
            {Boolean(value) && (
              <AppText
                variant="title"
                color="onHeader"
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {value}
              </AppText>
            )}
            {Boolean(valueCaption) && (
              <AppText
                variant={value ? 'caption' : 'strong'}
                color="onHeaderSecondary"
              >
                {valueCaption}
              </AppText>
            )}
          </View>
        </View>
      </View>
    </HeaderPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  columns: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  costColumn: { alignItems: 'flex-end' },
  costLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  names: { flexShrink: 1 },
});

export default CardSummary;
