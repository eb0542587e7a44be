import { findAbusiveTerm, MAX_MESSAGE_LENGTH, normalizeMultilineText } from '@cinque/core';
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMessageDraft } from '../../hooks/chat/useMessageDraft';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../locales/i18n';
import { ImageSourceSheet } from '../media/ImageSourceSheet';
import { ErrorText } from '../ui/ErrorText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { MAX_FONT_SCALE } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useFooterLayout } from '../ui/useFooterLayout';
import { AttachmentStrip } from './AttachmentStrip';

const IMAGE_SELECTION_LIMIT = 10;

interface ComposerProps {
  threadId: string;
  /** Must be stable, or each new message renders the composer. */
  onSend: () => void;
}

export const Composer = memo(function Composer({ threadId, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const recordLayout = useFooterLayout();
  const imageSheet = useDisclosure();
  const draft = useMessageDraft(threadId);

  const text = normalizeMultilineText(draft.text);
  const textError = describeTextError(text);

  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View onLayout={recordLayout}>
        {draft.images.length > 0 && <AttachmentStrip images={draft.images} onRemove={draft.removeImage} />}
        {textError !== null && <ErrorText message={textError} className="px-4 pt-2 text-center" />}
        <View className="flex-row items-end gap-1.5 py-2.5 pl-1.5 pr-3">
          <IconButton
            icon="image-outline"
            color="foreground-muted"
            label={t('chat.addPhoto')}
            onPress={imageSheet.open}
          />
          <TextInput
            multiline
            aria-label={t('chat.placeholder')}
            placeholder={t('chat.placeholder')}
            className={clsx(
              'mr-1 max-h-32 min-h-11 min-w-0 flex-1 rounded-[22px] border bg-background px-4 py-[11px] font-regular text-input text-foreground',
              textError === null ? 'border-border' : 'border-danger',
            )}
            placeholderTextColor={colors['foreground-muted']}
            cursorColor={colors.primary}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={draft.text}
            onChangeText={draft.setText}
          />
          <SendButton
            isDisabled={textError !== null || (text === '' && draft.images.length === 0)}
            onPress={() => {
              draft.sendDraft();
              onSend();
            }}
          />
        </View>
      </View>
      <ImageSourceSheet
        {...imageSheet.props}
        title={t('chat.addPhoto')}
        purpose="chat_image"
        selectionLimit={IMAGE_SELECTION_LIMIT}
        onPicked={draft.addImage}
      />
    </View>
  );
});

/** Returns why the server would refuse `text`, or null. */
function describeTextError(text: string): string | null {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return i18n.t('chat.tooLong', { count: text.length - MAX_MESSAGE_LENGTH });
  }
  const term = findAbusiveTerm(text);
  return term === undefined ? null : i18n.t('errors.TEXT_ABUSIVE', { term });
}

function SendButton({ isDisabled, onPress }: { isDisabled: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('chat.send')}
      disabled={isDisabled}
      className={clsx(
        'size-11 items-center justify-center rounded-full',
        isDisabled ? 'bg-primary/20' : 'bg-primary',
      )}
      onPress={onPress}
    >
      <Icon name="arrow-up" size={22} color={isDisabled ? 'primary-text' : 'on-bright'} />
    </Touchable>
  );
}
