import { useEffect, useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type { Point } from '@/lib/base/geometry';
import { startDrag, type Drag } from '@/lib/photos/editing/drags';
import { twistedLayer, withLayer } from '@/lib/photos/editing/lettering';
import { pointInPhoto, type PhotoView } from '@/lib/photos/editing/view';
import type { PhotoEdits } from '@/lib/photos/edits';
import type { Editor } from './useEditor';

interface Touch {
  editor: Editor;
  view: PhotoView;
  drag: Drag;
  /** What one finger has done, and then what two have added to it. */
  dragged: PhotoEdits;
  twist: { growth: number; degrees: number } | null;
}

const NO_TWIST = { growth: 1, degrees: 0 };

const layerInHand = ({ drag: { layer = -1 }, editor }: Touch) => (layer < 0 ? editor.kit.layer : layer);

/** With any tool but text, a second finger calls the touch off. */
function outcomeOf(touch: Touch): PhotoEdits {
  const { editor, view, dragged, twist } = touch;
  if (!twist) return dragged;
  if (editor.kit.tool !== 'text') return editor.edits;
  return withLayer(dragged, layerInHand(touch), (layer) => twistedLayer(layer, twist.growth, twist.degrees, view.part));
}

function trackTouches(show: (unfinished: PhotoEdits | null) => void) {
  let scene: Pick<Touch, 'editor' | 'view'> | undefined;
  let touch: Touch | null = null;

  function twist(change: Partial<Touch['twist']>) {
    if (!touch) return;
    touch.twist = { ...(touch.twist ?? NO_TWIST), ...change };
    show(outcomeOf(touch));
  }
  return {
    follow: (next: typeof scene) => void (scene = next),
    begin(onStage: Point) {
      if (!scene || touch) return;
      const finger = pointInPhoto(scene.view, onStage);
      const drag = startDrag(scene.editor, scene.view, finger);
      if (!drag) return;
      touch = { ...scene, drag, dragged: drag.to(finger), twist: null };
      scene.editor.choose({ layer: layerInHand(touch) });
      show(touch.dragged);
    },
    move(onStage: Point & { numberOfPointers: number }) {
      if (!touch || touch.twist) return;
      if (onStage.numberOfPointers > 1) twist({});
      else show((touch.dragged = touch.drag.to(pointInPhoto(touch.view, onStage))));
    },
    pinch: ({ scale }: { scale: number }) => twist({ growth: scale }),
    turn: ({ rotation }: { rotation: number }) => twist({ degrees: (rotation * 180) / Math.PI }),
    end() {
      if (!touch) return;
      const outcome = outcomeOf(touch);
      touch.editor.apply(() => outcome);
      if (touch.drag.layer === -1 && !touch.twist) touch.editor.choose({ layer: -1 });
      touch = null;
      show(null);
    },
  };
}

/** One finger uses the tool in hand, and two size and turn text. A whole touch is one step to undo. */
export function useStageGestures(editor: Editor, view: PhotoView) {
  const [unfinished, setUnfinished] = useState<PhotoEdits | null>(null);
  const [touches] = useState(() => trackTouches(setUnfinished));
  useEffect(() => touches.follow({ editor, view }));
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        // A tap never becomes a pan, but it does begin and finalise, and so leaves a dab.
        Gesture.Pan()
          .runOnJS(true)
          .minDistance(0)
          .onBegin(touches.begin)
          .onUpdate(touches.move)
          .onFinalize(touches.end)
          .withTestId('stage'),
        Gesture.Pinch().runOnJS(true).onUpdate(touches.pinch),
        Gesture.Rotation().runOnJS(true).onUpdate(touches.turn),
      ),
    [touches],
  );
  return { gesture, edits: unfinished ?? editor.edits };
}
