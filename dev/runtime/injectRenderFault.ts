import type { Services } from '../../services/createServices';
import { useDeviceStore } from './deviceStore';

/** Makes `getPermissionState`, which the Inbox calls while it renders, throw while `failsRender` is true. */
export function injectRenderFault(services: Services): Services {
    const { permissionService } = services;

    function getPermissionState() {
        if (useDeviceStore.getState().failsRender) throw new Error('Render failed because failsRender is true');
        return permissionService.getPermissionState();
    }

    return { ...services, permissionService: { ...permissionService, getPermissionState } };
}
