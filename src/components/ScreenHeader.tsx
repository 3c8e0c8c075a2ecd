import clsx from 'clsx';
import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useIsTabScreen} from '@/hooks/useBottomInset';
import {useLayout} from '@/hooks/useLayout';

import {BackButton} from './BackButton';
import {ScreenTitle} from './ScreenTitle';

export interface ScreenHeaderProps {
  /** Leave it out when the content has its own `ScreenTitle`. */
  title?: string;
  actions?: ReactNode;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** The width of the content below, to which the header aligns on tablets. */
  width?: 'reading' | 'page';
}

export function ScreenHeader({title, actions, isModal, width = 'reading'}: ScreenHeaderProps) {
  const isTabScreen = useIsTabScreen();
  const {isCramped} = useLayout();
  // The header does not scroll, so a title of three enlarged lines would crowd out the content.
  const stackTitleVariant = isCramped ? 'action' : 'title';
  return (
    <View
      className={clsx(
        'min-h-14 w-full flex-row items-center gap-1 self-center py-1 pr-2.5',
        width === 'page' ? 'max-w-page' : 'max-w-reading',
        isTabScreen ? 'pl-5' : 'pl-2.5',
      )}>
      {!isTabScreen && <BackButton isModal={isModal} />}
      <View className="flex-1">
        {title && (
          <ScreenTitle variant={isTabScreen ? 'display' : stackTitleVariant}>{title}</ScreenTitle>
        )}
      </View>
      {actions}
    </View>
  );
}
