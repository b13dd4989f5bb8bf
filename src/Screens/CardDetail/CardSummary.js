import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import HeaderPanel from '../../Components/HeaderPanel';
import ServiceIcon from '../../Components/ServiceIcon';
import { CATEGORY_LABELS } from '../../Constants/labels';
import { describeMonthlyCost } from '../../Domain/money';
import { MAX_FIXED_FONT_SCALE, spacing } from '../../theme';
import { joinParts } from '../../Utils/text';

const MAX_TITLE_LENGTH = 24;

function CardSummary({ service }) {
  const { value, valueCaption } = describeMonthlyCost(service);
  return (
    <HeaderPanel>
      <View style={styles.row}>
        <ServiceIcon
          name={service.name}
          catalogId={service.catalogId}
          size={64}
        />
        <View style={styles.columns}>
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
          <View accessible style={styles.cost}>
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
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  cost: { alignItems: 'flex-end' },
  names: { flexShrink: 1 },
});

export default CardSummary;
