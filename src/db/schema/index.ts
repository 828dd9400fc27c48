// There are no foreign keys: endpoints are pulled independently, and a user's
// rows outlive the exhibitor, fair and membership that they refer to.

export * from './assessments';
export * from './catalog';
export * from './interviews';
export * from './sync';
export * from './user';
