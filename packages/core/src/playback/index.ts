export * from './now-playing';
export * from './playback-service';
export * from './player-queue';
export * from './queue-planner';
