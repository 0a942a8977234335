/** All of an entry's comments, newest first, a page at a time. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BackRow } from '../../components/BackRow';
import { Page } from '../../components/Page';
import { Button, ScreenHeader, ScreenList, Stack } from '../../components/ui';
import { useProfile } from '../../hooks/useAccount';
import { useComments } from '../../hooks/useComments';
import { usePull } from '../../hooks/usePull';
import type { StackProps } from '../../navigation/routes';
import { useRecents } from '../../stores/recents';
import { SPACING } from '../../theme';
import { CommentButton } from './CommentButton';
import { CommentItem } from './CommentItem';
import { NoComments } from './NoComments';

export function CommentsScreen({ route }: StackProps<'Comments'>): ReactElement {
  const { t } = useTranslation();
  const targetId = route.params.id;
  const name = useRecents(({ entries }) => entries.find(({ id }) => id === targetId)?.name);
  const handle = useProfile().reply?.body.handle;
  const thread = useComments(targetId);
  const { reads, comments, hasMore, loadingMore, loadMore } = thread;
  const label = [name, t('comments.worldwide')].filter(Boolean).join(' · ');

  const footer = (
    <Stack>
      <NoComments {...thread} />
      {comments && (hasMore || loadingMore) && (
        <Button
          compact
          kind="outlined"
          label={t('comments.older')}
          busy={loadingMore}
          onPress={loadMore}
        />
      )}
    </Stack>
  );

  return (
    <Page reads={reads} footer={<CommentButton main targetId={targetId} />}>
      <BackRow />
      <ScreenList
        pull={usePull(reads)}
        data={comments}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CommentItem comment={item} own={item.author === handle} />}
        ListHeaderComponent={<ScreenHeader label={label} heading={t('comments.heading')} />}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={footer}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.label },
});
