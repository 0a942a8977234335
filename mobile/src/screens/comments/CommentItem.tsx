/** One comment, and its sheet: Delete for one's own, Flag and Block for anyone else's. */

import type { Comment } from '@outage/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '../../components/PromptSheet';
import { PublicText } from '../../components/PublicText';
import { SignInSheet } from '../../components/SignInPrompt';
import { WriteButton } from '../../components/WriteButton';
import { useSignedIn } from '../../hooks/useAccount';
import { useBlocking, useDeleteComment, useFlag } from '../../hooks/useComments';

function Deletion({ id }: Comment): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteComment(id);
  return (
    <PromptSheet heading={t('comments.deleteHeading')} text={t('comments.deleteText')}>
      <WriteButton kind="danger" label={t('comments.delete')} write={deletion} />
    </PromptSheet>
  );
}

function Objection({ id, author }: Comment): ReactElement {
  const { t } = useTranslation();
  const flag = useFlag('comments', id);
  const block = useBlocking('block', author);
  if (!useSignedIn()) return <SignInSheet heading={t('flag.prompt')} text={t('flag.text')} />;
  return (
    <PromptSheet heading={t('comments.by', { author })} text={t('flag.text')}>
      <WriteButton label={t('flag.action')} write={flag} />
      <WriteButton kind="outlined" label={t('blocks.block')} write={block} />
    </PromptSheet>
  );
}

export function CommentItem({ comment, own }: { comment: Comment; own: boolean }): ReactElement {
  const { t } = useTranslation();
  const { author, createdAt, body } = comment;
  return (
    <PublicText
      title={own ? t('comments.you') : author}
      createdAt={createdAt}
      text={body}
      action={
        own
          ? { icon: 'trash', label: t('comments.deleteOwn'), sheet: <Deletion {...comment} /> }
          : {
              icon: 'more',
              label: t('comments.options', { author }),
              sheet: <Objection {...comment} />,
            }
      }
    />
  );
}
