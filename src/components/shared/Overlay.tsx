import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard } from 'react-native';
import { LayoutShiftContext } from '../../hooks/shared/useLayoutShift';
import { useModalLock } from '../../hooks/shared/useModalLock';
import { OverlayFrame } from './OverlayFrame';
import { ModalToastHost } from './ToastHost';

interface OverlayProps {
  visible: boolean;
  label: string;
  place: 'foot' | 'centre';
  /** Called for the scrim and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** The props of the overlays that are nested in a native modal, by id. */
type Layers = ReadonlyMap<string, OverlayProps>;
type SetLayers = Dispatch<SetStateAction<Layers>>;

const LayersContext = createContext<SetLayers | undefined>(undefined);

/**
 * The modal under a sheet or a dialog. One that is nested in another becomes a layer of the outer
 * native modal: iOS cannot dismiss a modal that still presents one, which then blocks all touches.
 */
export function Overlay(props: OverlayProps) {
  const setLayers = useContext(LayersContext);
  return setLayers ? (
    <NestedOverlay layer={props} setLayers={setLayers} />
  ) : (
    <RootOverlay {...props} />
  );
}

function NestedOverlay({ layer, setLayers }: { layer: OverlayProps; setLayers: SetLayers }) {
  const id = useId();
  // Every sheet holds a hidden dialog, whose layer would render the modal again at each update.
  const hasOpened = useRef(false);
  useLayoutEffect(() => {
    hasOpened.current ||= layer.visible;
    if (hasOpened.current) {
      setLayers(layers => new Map(layers).set(id, layer));
    }
  }, [id, layer, setLayers]);
  useLayoutEffect(
    () => () => setLayers(layers => new Map([...layers].filter(([layerId]) => layerId !== id))),
    [id, setLayers],
  );
  return null;
}

function RootOverlay(props: OverlayProps) {
  const { hasLock, modalProps } = useModalLock(props.visible);
  const [layers, setLayers] = useState<Layers>(() => new Map());
  if (!hasLock) {
    return null;
  }

  const topmost = [...layers.values()].filter(layer => layer.visible).at(-1) ?? props;
  const layerFrames = [...layers].map(([id, layer]) => (
    <OverlayFrame
      key={id}
      coverScreen={false}
      isVisible={layer.visible}
      isCovered={layer !== topmost}
      role="alertdialog"
      aria-modal
      aria-label={layer.label}
      place={layer.place}
      onClose={layer.onClose}
      onModalWillShow={Keyboard.dismiss}
    >
      {layer.children}
    </OverlayFrame>
  ));

  return (
    <LayersContext value={setLayers}>
      {/* A modal does not move with the scroll view that renders it. */}
      <LayoutShiftContext value={undefined}>
        <OverlayFrame
          {...modalProps}
          isCovered={props !== topmost}
          aria-label={topmost.label}
          place={props.place}
          onClose={topmost.onClose}
          foreground={
            <>
              {layerFrames}
              {props.visible && <ModalToastHost />}
            </>
          }
        >
          {props.children}
        </OverlayFrame>
      </LayoutShiftContext>
    </LayersContext>
  );
}
