CREATE TABLE "password_resets" (
	"user_id" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_attempts" (
	"nonce" text PRIMARY KEY NOT NULL,
	"return_to" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "throttles" (
	"subject_hash" text NOT NULL,
	"action" text NOT NULL,
	"attempts" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "throttles_subject_hash_action_pk" PRIMARY KEY("subject_hash","action")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text,
	"provider" text,
	"subject" text,
	"display_name" text,
	"default_length_min" integer DEFAULT 30 NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"preaching" jsonb DEFAULT '{"convictions":"","style":"","sampleSermonIds":[]}'::jsonb NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "early_stops" (
	"user_id" text NOT NULL,
	"request_id" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "early_stops_user_id_request_id_pk" PRIMARY KEY("user_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "chat_messages" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"thread_id" text NOT NULL,
	"request_id" text NOT NULL,
	"role" text NOT NULL,
	"content" text NOT NULL,
	"summary" text,
	"status" text NOT NULL,
	"error" jsonb,
	"undo" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "chat_messages_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "assistant_runs" (
	"user_id" text NOT NULL,
	"request_id" text NOT NULL,
	"subject" text NOT NULL,
	"sermon_id" text,
	"message_id" text,
	"status" text NOT NULL,
	"lease_until" timestamp(3) with time zone NOT NULL,
	"progress" jsonb,
	"checkpoint" jsonb,
	"result" jsonb,
	"error" jsonb,
	"applied" jsonb,
	CONSTRAINT "assistant_runs_user_id_request_id_pk" PRIMARY KEY("user_id","request_id")
);
--> statement-breakpoint
CREATE TABLE "chat_threads" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"sermon_id" text,
	"passage_ref" text,
	"revision" bigint NOT NULL,
	CONSTRAINT "chat_threads_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "one_thread_a_sermon" UNIQUE("user_id","sermon_id"),
	CONSTRAINT "one_thread_a_passage" UNIQUE("user_id","passage_ref")
);
--> statement-breakpoint
CREATE TABLE "usage_counters" (
	"user_id" text NOT NULL,
	"day" date NOT NULL,
	"ai_requests" integer NOT NULL,
	"resets_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "usage_counters_user_id_day_pk" PRIMARY KEY("user_id","day")
);
--> statement-breakpoint
CREATE TABLE "export_records" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"sermon_id" text NOT NULL,
	"format" text NOT NULL,
	"content" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "export_records_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "outline_items" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"sermon_id" text NOT NULL,
	"position" integer NOT NULL,
	"heading" text NOT NULL,
	"key_points" text[] NOT NULL,
	"speaker_notes" text NOT NULL,
	"edited_by_user" boolean NOT NULL,
	"kept_notes" text NOT NULL,
	"base" text NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "outline_items_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "purged_sermons" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "purged_sermons_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"outcome" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "receipts_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "section_versions" (
	"user_id" text NOT NULL,
	"section_id" text NOT NULL,
	"digest" text NOT NULL,
	"body" text NOT NULL,
	"written_by" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "section_versions_user_id_section_id_digest_pk" PRIMARY KEY("user_id","section_id","digest")
);
--> statement-breakpoint
CREATE TABLE "sections" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"sermon_id" text NOT NULL,
	"kind" text NOT NULL,
	"position" integer NOT NULL,
	"heading" text NOT NULL,
	"body" text NOT NULL,
	"word_count" integer NOT NULL,
	"edited_by_user" boolean NOT NULL,
	"written_by" text NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"revision" bigint NOT NULL,
	CONSTRAINT "sections_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "sermons" (
	"user_id" text NOT NULL,
	"id" text NOT NULL,
	"title" text NOT NULL,
	"source_type" text NOT NULL,
	"source_text" text NOT NULL,
	"occasion" text NOT NULL,
	"target_length_min" integer NOT NULL,
	"audience_note" text,
	"notes" text,
	"passages" text,
	"status" text NOT NULL,
	"ordered_at" timestamp(3) with time zone,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"revision" bigint NOT NULL,
	CONSTRAINT "sermons_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "early_stops" ADD CONSTRAINT "early_stops_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_thread" FOREIGN KEY ("user_id","thread_id") REFERENCES "public"."chat_threads"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_runs" ADD CONSTRAINT "assistant_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_runs" ADD CONSTRAINT "assistant_runs_sermon" FOREIGN KEY ("user_id","sermon_id") REFERENCES "public"."sermons"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_threads" ADD CONSTRAINT "chat_threads_sermon" FOREIGN KEY ("user_id","sermon_id") REFERENCES "public"."sermons"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_counters" ADD CONSTRAINT "usage_counters_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "export_records" ADD CONSTRAINT "export_records_sermon" FOREIGN KEY ("user_id","sermon_id") REFERENCES "public"."sermons"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outline_items" ADD CONSTRAINT "outline_items_section" FOREIGN KEY ("user_id","id") REFERENCES "public"."sections"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purged_sermons" ADD CONSTRAINT "purged_sermons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "section_versions" ADD CONSTRAINT "section_versions_section" FOREIGN KEY ("user_id","section_id") REFERENCES "public"."sections"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sections" ADD CONSTRAINT "sections_sermon" FOREIGN KEY ("user_id","sermon_id") REFERENCES "public"."sermons"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sermons" ADD CONSTRAINT "sermons_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_password_account_an_email" ON "users" USING btree ("email") WHERE password_hash is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_account_a_subject" ON "users" USING btree ("provider","subject");--> statement-breakpoint
CREATE INDEX "chat_messages_by_thread" ON "chat_messages" USING btree ("user_id","thread_id","created_at");--> statement-breakpoint
CREATE INDEX "assistant_runs_by_sermon" ON "assistant_runs" USING btree ("user_id","sermon_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_run_a_subject" ON "assistant_runs" USING btree ("user_id","subject") WHERE "assistant_runs"."status" = 'streaming';--> statement-breakpoint
CREATE INDEX "chat_threads_by_revision" ON "chat_threads" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "outline_items_by_sermon" ON "outline_items" USING btree ("user_id","sermon_id");--> statement-breakpoint
CREATE INDEX "purged_sermons_by_revision" ON "purged_sermons" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sections_by_sermon" ON "sections" USING btree ("user_id","sermon_id");--> statement-breakpoint
CREATE INDEX "sermons_by_revision" ON "sermons" USING btree ("user_id","revision");