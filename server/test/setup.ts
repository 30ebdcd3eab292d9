// Child processes inherit these arguments, which lets them load TypeScript sources.
process.execArgv.push('--import', 'tsx');
