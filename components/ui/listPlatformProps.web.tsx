// The web navigator hides a covered screen with `display: none`, so its elements report a size and offset of 0.
// FlatList would render the wrong rows from those values, so they are filtered out.
import { ScrollView, View, type CellRendererProps, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';

type LayoutHandler = (event: LayoutChangeEvent) => void;

function ignoreHiddenLayout(onLayout: LayoutHandler | undefined): LayoutHandler {
  return (event) => {
    if (event.nativeEvent.layout.width > 0) onLayout?.(event);
  };
}

function Cell({ onLayout, onFocusCapture, style, children }: CellRendererProps<unknown>) {
  return (
    <View {...{ onFocusCapture, style }} onLayout={ignoreHiddenLayout(onLayout)}>
      {children}
    </View>
  );
}

function renderScrollComponent({ onLayout, onScroll, onContentSizeChange, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      {...props}
      onLayout={ignoreHiddenLayout(onLayout)}
      onScroll={(event) => {
        if (event.nativeEvent.layoutMeasurement.width > 0) onScroll?.(event);
      }}
      onContentSizeChange={(width, height) => {
        if (width > 0) onContentSizeChange?.(width, height);
      }}
    />
  );
}

export const listPlatformProps = { CellRendererComponent: Cell, renderScrollComponent };
