/** The authors that the user has blocked, each with Unblock. */

import type { Block } from '@outage/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { SignInInvite } from '../../components/SignInPrompt';
import { SubPage } from '../../components/SubPage';
import { Button, EmptyState, ListRow, RowCard, Type } from '../../components/ui';
import { useSignedIn } from '../../hooks/useAccount';
import { useBlocking, useBlocks } from '../../hooks/useComments';

function BlockedAuthor({ handle }: Block): ReactElement {
  const { t } = useTranslation();
  const unblock = useBlocking('unblock', handle);
  return (
    <ListRow
      title={handle}
      trailing={
        <Button
          compact
          kind="outlined"
          label={t('blocks.unblock')}
          spokenLabel={t('blocks.unblockAuthor', { handle })}
          busy={unblock.isPending}
          onPress={() => unblock.mutate()}
        />
      }
    />
  );
}

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const blocks = useBlocks();
  const items = blocks.reply?.body.items;
  return (
    <SubPage label={t('tabs.Settings')} heading={t('blocks.heading')} reads={[blocks]}>
      {!signedIn && <SignInInvite text={t('blocks.guest')} />}
      {signedIn && !items && <Awaiting reads={[blocks]} rows={2} />}
      {items?.length === 0 && <EmptyState heading={t('blocks.none')} text={t('blocks.noneText')} />}
      {items && items.length > 0 && (
        <>
          <Type tone="softInk">{t('blocks.text')}</Type>
          <RowCard>
            {items.map(({ handle }) => (
              <BlockedAuthor key={handle} handle={handle} />
            ))}
          </RowCard>
        </>
      )}
    </SubPage>
  );
}
