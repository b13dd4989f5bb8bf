import sumBy from 'lodash-es/sumBy';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import CardSegment, { getSegmentPosition } from '../../Components/CardSegment';
import IconCircle from '../../Components/IconCircle';
import ProgressBar from '../../Components/ProgressBar';
import SectionHeader from '../../Components/SectionHeader';
import Touchable from '../../Components/Touchable';
import { formatMoney } from '../../Domain/money';
import { sizes, spacing } from '../../theme';

/** `groups` are `[{ value, amount }]`; `describeGroup(value)` returns `{ name, icon }`. */
function BreakdownSection({
  title,
  groups,
  currency,
  describeGroup,
  onSelect,
}) {
  const total = Math.max(1, sumBy(groups, 'amount'));
  return (
    <>
      <SectionHeader title={title}>
        <AppText variant="caption" color="textSecondary">
          a month
        </AppText>
      </SectionHeader>
      {groups.map(({ value, amount }, index) => {
        const { name, icon } = describeGroup(value);
        const amountText = formatMoney(amount, currency);
        return (
          <CardSegment key={index} {...getSegmentPosition(index, groups)}>
            <Touchable
              label={`${name}, ${amountText} a month, ${Math.round((amount / total) * 100)}%`}
              onPress={() => onSelect(value)}
              style={styles.row}
            >
              <IconCircle icon={icon} />
              <View style={styles.content}>
                <View style={styles.texts}>
                  <AppText
                    variant="strong"
                    numberOfLines={2}
                    style={styles.name}
                  >
                    {name}
                  </AppText>
                  <AppText variant="strong">{amountText}</AppText>
                </View>
                <ProgressBar fraction={amount / total} />
              </View>
            </Touchable>
          </CardSegment>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row - 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: { flex: 1, gap: spacing.xs },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});

export default BreakdownSection;
