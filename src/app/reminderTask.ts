// Only Android runs a task for a reminder's buttons. On iOS they open the app.
export {};
