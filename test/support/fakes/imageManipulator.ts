export const imageManipulatorModule = {};
