import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { DevicePorts } from './ports';

const DeviceContext = createContext<DevicePorts | null>(null);

interface DeviceProviderProps {
  ports: DevicePorts;
  children: ReactNode;
}

export function DeviceProvider({ ports, children }: DeviceProviderProps): ReactElement {
  return <DeviceContext value={ports}>{children}</DeviceContext>;
}

export function useDevice(): DevicePorts {
  const ports = use(DeviceContext);
  if (!ports) throw new Error('useDevice must be called inside a DeviceProvider.');
  return ports;
}
