import { useIsFocused } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../Components/IconButton';
import LinkButton from '../../Components/LinkButton';
import ListRow from '../../Components/ListRow';
import Notice from '../../Components/Notice';
import SecretText from '../../Components/SecretText';
import { SECRET_MASK } from '../../Constants/labels';
import { useShowToast } from '../../context/ToastContext';
import {
  useCopySecret,
  useDescribeSecretProblem,
  useRevealedSecret,
  useSecretCheck,
} from '../../Hooks/useSecret';
import { spacing } from '../../theme';
import { joinParts } from '../../Utils/text';

/** A key or a password. `name` identifies it in the labels of its buttons. */
function SecretRow({
  secretRef,
  title,
  name = title,
  kindLabel,
  footer,
  onEdit,
}) {
  const { problem, hasAccessKeyId, checkSecret } = useSecretCheck(secretRef);
  const { item, secondsLeft, toggleReveal } = useRevealedSecret(
    secretRef,
    useIsFocused(),
  );
  const copySecret = useCopySecret();
  const describeProblem = useDescribeSecretProblem();
  const showToast = useShowToast();
  const showsAccessKeyId = hasAccessKeyId && secretRef.kind === 'accessKey';
  const isUnreadable = problem === 'unreadable';

  async function retryRead() {
    if (!(await checkSecret())) {
      showToast({
        title: isUnreadable
          ? 'Still can’t be read.'
          : 'Still not on this device.',
        isError: true,
      });
    }
  }

  const actions = (
    <>
      {!problem && (
        <>
          <IconButton
            icon={item ? 'eye-off-outline' : 'eye-outline'}
            label={`${item ? 'Hide' : 'Reveal'} ${name}`}
            onPress={toggleReveal}
          />
          <IconButton
            icon="content-copy"
            label={`Copy ${name}`}
            onPress={() => copySecret(secretRef)}
          />
        </>
      )}
      {onEdit && (
        <IconButton
          icon="pencil-outline"
          label={`Edit ${name}`}
          onPress={onEdit}
        />
      )}
    </>
  );
  const stateText = item ? `hides in ${secondsLeft}\u00A0s` : SECRET_MASK;

  return (
    <View>
      <ListRow
        title={title}
        subtitle={joinParts([kindLabel, !problem && stateText])}
        subtitleLabel={
          item || problem ? undefined : joinParts([kindLabel, 'hidden'])
        }
        actions={actions}
      />
      {footer}
      {problem && (
        <Notice
          tone={isUnreadable ? 'error' : 'warning'}
          icon={isUnreadable ? 'alert-circle-outline' : 'cloud-clock-outline'}
          message={describeProblem(problem)}
          action={{
            title: 'Retry',
            label: `Retry ${name}`,
            onPress: retryRead,
          }}
          style={styles.block}
        />
      )}
      {item && !problem && (
        <View style={styles.block}>
          {showsAccessKeyId && (
            <SecretText label="Access key ID" value={item.accessKeyId} />
          )}
          <SecretText label={showsAccessKeyId && 'Secret'} value={item.value} />
        </View>
      )}
      {showsAccessKeyId && (
        <View style={styles.idLink}>
          <LinkButton
            icon="content-copy"
            title="Copy access key ID"
            label={`Copy access key ID of ${name}`}
            onPress={() => copySecret(secretRef, 'accessKeyId')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, marginBottom: 14 },
  idLink: { alignItems: 'flex-start', marginTop: -10 },
});

export default SecretRow;
