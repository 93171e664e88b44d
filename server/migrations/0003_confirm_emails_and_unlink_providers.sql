CREATE TABLE "email_codes" (
	"requester" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"digest" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_unlinks" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"refresh_token" text,
	"tries" integer DEFAULT 0 NOT NULL,
	"next_try_at" timestamp (3) with time zone NOT NULL,
	"give_up_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "social_unlinks_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "support_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"contact" text NOT NULL,
	"account" text NOT NULL,
	"message" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "email_confirmed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "former_email" text;--> statement-breakpoint
ALTER TABLE "password_resets" ADD COLUMN "sent_to" text;--> statement-breakpoint
ALTER TABLE "social_identities" ADD COLUMN "signed_in_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "email_codes_by_expiry" ON "email_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "social_unlinks_due" ON "social_unlinks" USING btree ("next_try_at");--> statement-breakpoint
CREATE INDEX "support_requests_by_age" ON "support_requests" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "users_by_former_email" ON "users" USING btree ("former_email") WHERE "users"."former_email" is not null;