import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of everything that can be tapped: a button role and a pressed state. */
export function Touchable({ className, ...props }: PressableProps): ReactNode {
  return <Pressable role="button" className={clsx('active:opacity-60', className)} {...props} />;
}
