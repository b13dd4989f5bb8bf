import React, { memo } from 'react';
import BadgeList from '../../Components/BadgeList';
import CardSegment from '../../Components/CardSegment';
import IconButton from '../../Components/IconButton';
import ServiceRow from '../../Components/ServiceRow';
import { ROLE_LABELS, SECRET_KIND_LABELS } from '../../Constants/labels';
import { useAccountActions } from '../../Hooks/useAccountActions';
import { useAttentionReasons } from '../../Hooks/useCredentialList';
import { useCopySecret } from '../../Hooks/useSecret';
import { joinParts } from '../../Utils/text';

function CredentialRow({ entry, isFirst, isLast }) {
  const { service, title, secretRef, account } = entry;
  const copySecret = useCopySecret();
  const { copyText, openShortcut } = useAccountActions();
  const reasons = useAttentionReasons(entry);
  const subtitle = joinParts([
    service.name,
    account ? ROLE_LABELS[account.role] : SECRET_KIND_LABELS[secretRef.kind],
  ]);
  const name = `${title}, ${service.name}`;
  const actions = (
    <>
      {account?.shortcutUrl && (
        <IconButton
          icon="open-in-new"
          label={`Sign in as ${name}`}
          onPress={() => openShortcut(account.shortcutUrl)}
        />
      )}
      {secretRef ? (
        <IconButton
          icon="content-copy"
          label={account ? `Copy password of ${name}` : `Copy ${name}`}
          onPress={() => copySecret(secretRef)}
        />
      ) : (
        <IconButton
          icon="content-copy"
          label={`Copy username ${name}`}
          onPress={() => copyText(title, 'Username')}
        />
      )}
    </>
  );
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ServiceRow
        service={service}
        title={title}
        subtitle={subtitle}
        label={[title, subtitle, ...reasons.map(reason => reason.text)].join(
          ', ',
        )}
        footer={<BadgeList badges={reasons} />}
        actions={actions}
      />
    </CardSegment>
  );
}

export default memo(CredentialRow);
