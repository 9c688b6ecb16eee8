import '@/app/wiring/reminderTask';
import '@/app/launch';
