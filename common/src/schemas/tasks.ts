import { z } from 'zod';
import { TASK_TITLE_MAX_LENGTH } from '../limits';
import {
  createTextSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  pageQuerySchema,
  textSpanSchema,
} from './primitives';

export const TASK_STATUSES = ['open', 'done', 'deleted'] as const;
export const taskStatusSchema = z.enum(TASK_STATUSES);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const taskTitleSchema = createTextSchema('title', TASK_TITLE_MAX_LENGTH);

export const taskSchema = z.object({
  id: z.string(),
  clientId: z.string().nullable(),
  sourceNoteId: z.string().nullable(),
  sourceSpan: textSpanSchema.nullable(),
  title: z.string(),
  dueAt: instantSchema.nullable(),
  reminderAt: instantSchema.nullable(),
  status: taskStatusSchema,
  completedAt: instantSchema.nullable(),
});
export type Task = z.infer<typeof taskSchema>;

export const listTasksQuerySchema = pageQuerySchema.extend({
  status: taskStatusSchema.default('open'),
  clientId: idSchema.optional(),
});
export type ListTasksQuery = z.infer<typeof listTasksQuerySchema>;

export const createTaskBodySchema = z.object({
  title: taskTitleSchema,
  dueAt: instantInputSchema.nullish(),
  clientId: idSchema.nullish(),
});
export type CreateTaskBody = z.infer<typeof createTaskBodySchema>;

export const updateTaskBodySchema = z.object({
  title: taskTitleSchema.optional(),
  dueAt: instantInputSchema.nullish(),
  reminderAt: instantInputSchema.nullish(),
  status: taskStatusSchema.optional(),
});
export type UpdateTaskBody = z.infer<typeof updateTaskBodySchema>;
