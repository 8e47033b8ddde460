import { useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useText } from '@/i18n/LocaleProvider';
import type { CropArea, Photo } from '@/services/scan';
import { SCRIM_COLOR } from '@/theme/tokens';

import { CORNERS, moveCorner, type Corner } from './cropArea';

const HANDLE_SIZE = 44;

interface CropEditorProps {
  photo: Photo;
  area: CropArea;
  onAreaChange: Dispatch<SetStateAction<CropArea>>;
}

interface CropHandleProps extends Omit<CropEditorProps, 'photo'> {
  corner: Corner;
  /** The displayed size of the photo. */
  width: number;
  height: number;
}

function CropHandle({ corner, area, width, height, onAreaChange }: CropHandleProps) {
  const t = useText('scan');
  const [xEdge, yEdge] = CORNERS[corner];
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onChange(({ changeX, changeY }) =>
          onAreaChange((current) => moveCorner(current, corner, changeX / width, changeY / height)),
        ),
    [corner, width, height, onAreaChange],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityLabel={t(`crop.corners.${corner}`)}
        style={{
          position: 'absolute',
          left: area[xEdge] * width,
          top: area[yEdge] * height,
          width: HANDLE_SIZE,
          height: HANDLE_SIZE,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <View className="h-6 w-6 rounded-full border-4 border-on-hero bg-hero" />
      </View>
    </GestureDetector>
  );
}

/** The photo, fitted to the available space, with a handle on each corner of `area`. */
export function CropEditor({ photo, area, onAreaChange }: CropEditorProps) {
  const t = useText('scan');
  const [space, setSpace] = useState({ width: 0, height: 0 });
  // Android delivers no touches outside a parent, so the frame includes the half of each handle that sticks out.
  const scale = Math.min(
    (space.width - HANDLE_SIZE) / photo.width,
    (space.height - HANDLE_SIZE) / photo.height,
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  const photoStyle = {
    position: 'absolute',
    left: HANDLE_SIZE / 2,
    top: HANDLE_SIZE / 2,
    width,
    height,
  } as const;
  return (
    <View
      className="mx-2 flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setSpace(nativeEvent.layout)}
    >
      {scale > 0 && (
        // A photo does not mirror in Arabic.
        <View style={{ direction: 'ltr', width: width + HANDLE_SIZE, height: height + HANDLE_SIZE }}>
          <Image source={{ uri: photo.uri }} accessibilityLabel={t('photo.label')} style={photoStyle} />
          <View
            style={{
              ...photoStyle,
              borderColor: SCRIM_COLOR,
              borderLeftWidth: area.left * width,
              borderTopWidth: area.top * height,
              borderRightWidth: (1 - area.right) * width,
              borderBottomWidth: (1 - area.bottom) * height,
            }}
          >
            <View className="flex-1 border-2 border-on-hero" />
          </View>
          {(Object.keys(CORNERS) as Corner[]).map((corner) => (
            <CropHandle
              key={corner}
              corner={corner}
              area={area}
              width={width}
              height={height}
              onAreaChange={onAreaChange}
            />
          ))}
        </View>
      )}
    </View>
  );
}
