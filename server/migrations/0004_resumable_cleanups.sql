CREATE TABLE "account_cleanups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"account_state" text NOT NULL,
	"erasure" jsonb
);
--> statement-breakpoint
CREATE TABLE "relayed_events" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"payload" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "photos" ADD COLUMN "is_discarded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "is_erasing_text" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "account_cleanups" ADD CONSTRAINT "account_cleanups_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "users_gone" ON "users" USING btree ("id") WHERE "users"."account_state" in ('banned', 'deleted');--> statement-breakpoint
ALTER TABLE "room_members" RENAME COLUMN "tucked" TO "hidden_from_list";--> statement-breakpoint
ALTER TABLE "region_notices" RENAME TO "region_notifications";--> statement-breakpoint
ALTER TABLE "region_notifications" RENAME CONSTRAINT "region_notices_id_pk" TO "region_notifications_id_pk";--> statement-breakpoint
UPDATE "photo_uses" SET "kind" = replace("kind", 'profile', 'user') WHERE "kind" IN ('profile', 'taken-down profile');
