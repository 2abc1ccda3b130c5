/** @param {import('../schema').HorsePermission} permission */
export const hasPermission = (horse, permission) => horse.permissions.includes(permission);
