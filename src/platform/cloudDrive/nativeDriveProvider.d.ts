import type { DriveProvider } from './CloudDrive'

export declare const nativeDriveProvider: DriveProvider
