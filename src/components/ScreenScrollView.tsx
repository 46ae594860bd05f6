import type { Ref } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';

import { useScrollContentProps } from '../hooks/useScrollContentProps';

export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollViewInstance> }) {
  const contentProps = useScrollContentProps();
  return (
    <ScrollView
      {...contentProps}
      {...props}
      contentContainerStyle={[contentProps.contentContainerStyle, contentContainerStyle]}
    />
  );
}
