import {
  Fragment,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';

import { OverlayContext, type OverlayController, type OverlayLayer } from './overlayContext';
import { OverlayStack } from './OverlayStack';

/**
 * Hosts sheets and dialogs above `children`. React Native's `Modal` is avoided because iOS drops a
 * modal, or a system picker, that is presented while another one is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<OverlayLayer[]>([]);
  const [awaitedOverlays, setAwaitedOverlays] = useState<ReactElement[]>([]);
  const nextKeyRef = useRef(0);
  // dismissAll reads a ref, so that opening an overlay does not render the context's consumers.
  const layersRef = useRef(layers);

  useEffect(() => {
    layersRef.current = layers;
  }, [layers]);

  const controller = useMemo<OverlayController>(
    () => ({
      setLayer(layer) {
        setLayers((current) => upsertLayer(current, layer));
      },
      removeLayer(id) {
        setLayers((current) => current.filter((layer) => layer.id !== id));
      },
      dismissAll() {
        layersRef.current.forEach((layer) => layer.onDismiss?.());
      },
      showOverlay(renderOverlay) {
        return new Promise((resolve) => {
          nextKeyRef.current += 1;
          const overlay = (
            <Fragment key={nextKeyRef.current}>
              {renderOverlay((result) => {
                setAwaitedOverlays((current) => current.filter((other) => other !== overlay));
                resolve(result);
              })}
            </Fragment>
          );
          setAwaitedOverlays((current) => [...current, overlay]);
        });
      },
    }),
    [],
  );

  return (
    <OverlayContext value={controller}>
      <OverlayStack layers={layers}>{children}</OverlayStack>
      {awaitedOverlays}
    </OverlayContext>
  );
}

function upsertLayer(layers: OverlayLayer[], layer: OverlayLayer): OverlayLayer[] {
  if (layers.some(({ id }) => id === layer.id)) {
    return layers.map((existing) => (existing.id === layer.id ? layer : existing));
  }
  return [...layers, layer];
}
