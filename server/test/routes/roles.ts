// Restated from the product's requirements rather than imported, so that a wrong change to a permission fails a test.
export const nobody = [];
export const admins = ['admin'];
export const managers = ['admin', 'compliance'];
export const personnel = ['admin', 'compliance', 'staff'];
export const examiners = ['admin', 'auditor'];
export const overseers = ['admin', 'compliance', 'auditor'];
export const everyRole = ['admin', 'compliance', 'staff', 'auditor'];
export const anyone = [...everyRole, 'anonymous'];
