import React from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import AppMark from '../../Components/AppMark';
import AppText from '../../Components/AppText';
import HeaderPanel from '../../Components/HeaderPanel';
import MessageCard from '../../Components/MessageCard';
import NavigationRow from '../../Components/NavigationRow';
import Screen from '../../Components/Screen';
import ScrollPage from '../../Components/ScrollPage';
import SectionHeader from '../../Components/SectionHeader';
import { spacing } from '../../theme';

const STATEMENTS = [
  { icon: 'eye-off-outline', message: 'No ads, no tracking and no analytics.' },
  {
    icon: 'cloud-off-outline',
    message: 'No server of ours. We never see your data.',
  },
  {
    icon: 'key-outline',
    message: 'Keys and passwords are stored only in the keychain.',
  },
];

function AboutScreen({ navigation }) {
  return (
    <Screen hasPanel title="About">
      <ScrollPage>
        <HeaderPanel>
          <View style={styles.summary}>
            <AppMark />
            <AppText variant="title" color="onHeader" style={styles.name}>
              Renewkey
            </AppText>
            <AppText color="onHeaderSecondary">Version {version}</AppText>
          </View>
        </HeaderPanel>
        <SectionHeader title="Privacy" />
        <View style={styles.statements}>
          {STATEMENTS.map(statement => (
            <MessageCard key={statement.icon} tone="primary" {...statement} />
          ))}
        </View>
        <SectionHeader title="Credits" />
        <NavigationRow
          isFirst
          isLast
          icon="scale-balance"
          title="Licences"
          subtitle="Open-source software, fonts and icons"
          onPress={() => navigation.navigate('Licenses')}
        />
      </ScrollPage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingTop: spacing.lg },
  name: { marginTop: spacing.lg },
  statements: { gap: spacing.sm },
});

export default AboutScreen;
