import React from 'react';
import { StyleSheet } from 'react-native';
import licenses from '../../assets/generated/licenses.json';
import AppText from '../../Components/AppText';
import Card from '../../Components/Card';
import Screen from '../../Components/Screen';
import VirtualList from '../../Components/VirtualList';
import { spacing } from '../../theme';

const SECTIONS = [
  {
    title: 'Brands',
    text: 'Service names and logos belong to their owners, who don’t endorse Renewkey.',
  },
  ...licenses.packages.map(({ name, license, copyright }) => ({
    title: name,
    text: [license, copyright].filter(Boolean).join('\n'),
  })),
  ...Object.entries(licenses.texts).map(([title, text]) => ({ title, text })),
];

function renderSection({ item }) {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="strong">
        {item.title}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {item.text}
      </AppText>
    </Card>
  );
}

function LicensesScreen() {
  return (
    <Screen title="Licences">
      <VirtualList
        tabIndex={0}
        data={SECTIONS}
        keyExtractor={section => section.title}
        renderItem={renderSection}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.md },
});

export default LicensesScreen;
