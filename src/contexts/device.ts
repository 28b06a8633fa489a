import { createContext } from 'react';
import type { Device } from '@/device/types';
import { useRequiredContext } from '@/hooks/use-required-context';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  return useRequiredContext(DeviceContext, 'DeviceContext');
}
