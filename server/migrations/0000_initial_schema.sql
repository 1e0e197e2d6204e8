CREATE EXTENSION IF NOT EXISTS btree_gin;--> statement-breakpoint
CREATE TYPE "public"."change_author" AS ENUM('assistant', 'user');--> statement-breakpoint
CREATE TYPE "public"."fact_key" AS ENUM('budget', 'timing', 'area', 'preference', 'other');--> statement-breakpoint
CREATE TYPE "public"."input_mode" AS ENUM('typed', 'voice');--> statement-breakpoint
CREATE TYPE "public"."note_status" AS ENUM('pending', 'proposed', 'filed', 'failed', 'discarded');--> statement-breakpoint
CREATE TYPE "public"."task_status" AS ENUM('open', 'done', 'deleted');--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"method" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"email_verified_at" timestamp (3) with time zone,
	"ai_notice_ack_at" timestamp (3) with time zone,
	"timezone" text NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "client_aliases" (
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"name" text NOT NULL,
	CONSTRAINT "client_aliases_user_id_client_id_name_pk" PRIMARY KEY("user_id","client_id","name")
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"merged_into_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "clients_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "fact_versions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"fact_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "fact_versions_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"value" text NOT NULL,
	"amount_cents" bigint,
	"currency" text,
	"amount_period" text,
	"source_note_id" uuid,
	"source_span" jsonb,
	"changed_by" "change_author" NOT NULL,
	"stated_at" timestamp (3) with time zone NOT NULL,
	"reverted_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "fact_versions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "facts" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"key" "fact_key" NOT NULL,
	"label" text NOT NULL,
	"identity" text NOT NULL,
	"current_version_id" uuid,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "facts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "filings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"client_id" uuid,
	"filing_index" integer NOT NULL,
	"excerpt" text NOT NULL,
	"search_vector" "tsvector" NOT NULL,
	CONSTRAINT "filings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"client_id" uuid,
	"text" text NOT NULL,
	"input_mode" "input_mode" NOT NULL,
	"recording_id" uuid,
	"status" "note_status" NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"extraction_started_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "notes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "proposals" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"mention_index" integer NOT NULL,
	"payload" jsonb NOT NULL,
	"model_version" text NOT NULL,
	CONSTRAINT "proposals_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "question_clients" (
	"user_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	CONSTRAINT "question_clients_user_id_question_id_client_id_pk" PRIMARY KEY("user_id","question_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"text" text NOT NULL,
	"answer" text NOT NULL,
	"cited_note_ids" uuid[] NOT NULL,
	"recording_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "questions_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "pending_erasures" (
	"storage_path" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "recordings" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"storage_path" text NOT NULL,
	"media_type" text NOT NULL,
	"duration_sec" integer NOT NULL,
	"transcript" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "recordings_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "task_changes" (
	"user_id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"task_id" uuid NOT NULL,
	"status" "task_status" NOT NULL,
	"due_at" timestamp (3) with time zone,
	"previous_due_at" timestamp (3) with time zone,
	"previous_reminder_at" timestamp (3) with time zone,
	"source_span" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "task_changes_user_id_note_id_task_id_pk" PRIMARY KEY("user_id","note_id","task_id")
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"client_id" uuid,
	"source_note_id" uuid,
	"source_span" jsonb,
	"title" text NOT NULL,
	"due_at" timestamp (3) with time zone,
	"reminder_at" timestamp (3) with time zone,
	"status" "task_status" DEFAULT 'open' NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "tasks_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_aliases" ADD CONSTRAINT "client_aliases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_aliases" ADD CONSTRAINT "client_aliases_client_fk" FOREIGN KEY ("user_id","client_id") REFERENCES "public"."clients"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_merged_into_fk" FOREIGN KEY ("user_id","merged_into_id") REFERENCES "public"."clients"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fact_versions" ADD CONSTRAINT "fact_versions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fact_versions" ADD CONSTRAINT "fact_versions_fact_fk" FOREIGN KEY ("user_id","fact_id") REFERENCES "public"."facts"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fact_versions" ADD CONSTRAINT "fact_versions_source_note_fk" FOREIGN KEY ("user_id","source_note_id") REFERENCES "public"."notes"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facts" ADD CONSTRAINT "facts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facts" ADD CONSTRAINT "facts_client_fk" FOREIGN KEY ("user_id","client_id") REFERENCES "public"."clients"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "facts" ADD CONSTRAINT "facts_current_version_fk" FOREIGN KEY ("user_id","current_version_id") REFERENCES "public"."fact_versions"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filings" ADD CONSTRAINT "filings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filings" ADD CONSTRAINT "filings_note_fk" FOREIGN KEY ("user_id","note_id") REFERENCES "public"."notes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "filings" ADD CONSTRAINT "filings_client_fk" FOREIGN KEY ("user_id","client_id") REFERENCES "public"."clients"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_client_fk" FOREIGN KEY ("user_id","client_id") REFERENCES "public"."clients"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_recording_fk" FOREIGN KEY ("user_id","recording_id") REFERENCES "public"."recordings"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "proposals" ADD CONSTRAINT "proposals_note_fk" FOREIGN KEY ("user_id","note_id") REFERENCES "public"."notes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_clients" ADD CONSTRAINT "question_clients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_clients" ADD CONSTRAINT "question_clients_question_fk" FOREIGN KEY ("user_id","question_id") REFERENCES "public"."questions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "question_clients" ADD CONSTRAINT "question_clients_client_fk" FOREIGN KEY ("user_id","client_id") REFERENCES "public"."clients"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_recording_fk" FOREIGN KEY ("user_id","recording_id") REFERENCES "public"."recordings"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recordings" ADD CONSTRAINT "recordings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_changes" ADD CONSTRAINT "task_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_changes" ADD CONSTRAINT "task_changes_note_fk" FOREIGN KEY ("user_id","note_id") REFERENCES "public"."notes"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "task_changes" ADD CONSTRAINT "task_changes_task_fk" FOREIGN KEY ("user_id","task_id") REFERENCES "public"."tasks"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_client_fk" FOREIGN KEY ("user_id","client_id") REFERENCES "public"."clients"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_source_note_fk" FOREIGN KEY ("user_id","source_note_id") REFERENCES "public"."notes"("user_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "clients_name_index" ON "clients" USING btree ("user_id",lower("name"),"id") WHERE "clients"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "clients_merged_into_index" ON "clients" USING btree ("user_id","merged_into_id") WHERE "clients"."merged_into_id" is not null;--> statement-breakpoint
CREATE INDEX "fact_versions_fact_index" ON "fact_versions" USING btree ("user_id","fact_id");--> statement-breakpoint
CREATE INDEX "fact_versions_source_note_index" ON "fact_versions" USING btree ("user_id","source_note_id");--> statement-breakpoint
CREATE UNIQUE INDEX "facts_identity_index" ON "facts" USING btree ("user_id","client_id","identity");--> statement-breakpoint
CREATE INDEX "facts_current_version_index" ON "facts" USING btree ("user_id","current_version_id");--> statement-breakpoint
CREATE INDEX "filings_note_index" ON "filings" USING btree ("user_id","note_id");--> statement-breakpoint
CREATE INDEX "filings_client_index" ON "filings" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "filings_search_index" ON "filings" USING gin ("user_id","search_vector");--> statement-breakpoint
CREATE INDEX "notes_captured_at_index" ON "notes" USING btree ("user_id","captured_at","id");--> statement-breakpoint
CREATE INDEX "notes_status_index" ON "notes" USING btree ("user_id","status","captured_at","id");--> statement-breakpoint
CREATE INDEX "notes_client_index" ON "notes" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "notes_recording_index" ON "notes" USING btree ("user_id","recording_id");--> statement-breakpoint
CREATE INDEX "proposals_note_index" ON "proposals" USING btree ("user_id","note_id");--> statement-breakpoint
CREATE INDEX "question_clients_client_index" ON "question_clients" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "questions_recording_index" ON "questions" USING btree ("user_id","recording_id");--> statement-breakpoint
CREATE INDEX "recordings_untranscribed_index" ON "recordings" USING btree ("created_at") WHERE "recordings"."transcript" IS NULL;--> statement-breakpoint
CREATE INDEX "task_changes_task_index" ON "task_changes" USING btree ("user_id","task_id");--> statement-breakpoint
CREATE INDEX "tasks_due_at_index" ON "tasks" USING btree ("user_id","status",coalesce("due_at", 'infinity'::timestamptz),"id");--> statement-breakpoint
CREATE INDEX "tasks_client_index" ON "tasks" USING btree ("user_id","client_id");--> statement-breakpoint
CREATE INDEX "tasks_source_note_index" ON "tasks" USING btree ("user_id","source_note_id");