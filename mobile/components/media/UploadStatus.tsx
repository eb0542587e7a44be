import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Upload } from '../../hooks/media/useUpload';
import { useTranslation } from '../../hooks/useTranslation';
import { describeError } from '../../locales/errorTexts';
import { isRefusal } from '../../services/requestError';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

/** The percentage of an upload in progress, or the reason why it failed. */
export function UploadStatus({ upload }: { upload: Upload }): ReactNode {
  const { t } = useTranslation();

  if (upload.status === 'error') {
    const retryAction = { label: t('common.retry'), onPress: upload.retryUpload };
    return (
      <Notice
        tone="danger"
        message={describeError(upload.error)}
        action={isRefusal(upload.error) ? undefined : retryAction}
      />
    );
  }
  return upload.status === 'pending' ? <UploadProgressBar progress={upload.progress} /> : null;
}

interface UploadProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** For a dimmed thumbnail: white text, and without the caption. */
  isOnPicture?: boolean;
}

export function UploadProgressBar({ progress, isOnPicture }: UploadProgressBarProps): ReactNode {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-1.5"
    >
      <View className={isOnPicture ? 'items-center' : 'flex-row justify-between'}>
        {!isOnPicture && <Text variant="meta">{t('media.uploading')}</Text>}
        <Text variant="meta" weight="semibold" color={isOnPicture ? 'on-dark' : 'foreground'} isTabular>
          {t('media.percent', { percent })}
        </Text>
      </View>
      <View
        className={clsx(
          'h-1.5 overflow-hidden rounded-full',
          isOnPicture ? 'bg-on-dark/50' : 'bg-foreground-muted/30',
        )}
      >
        <View className="h-1.5 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
