CREATE TABLE "departures" (
	"user_id" uuid NOT NULL,
	"region_id" text NOT NULL,
	"leave_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "departures_user_id_region_id_pk" PRIMARY KEY("user_id","region_id")
);
--> statement-breakpoint
CREATE TABLE "lounges" (
	"region_id" text PRIMARY KEY NOT NULL,
	"room_id" uuid,
	CONSTRAINT "lounges_roomId_unique" UNIQUE("room_id")
);
--> statement-breakpoint
CREATE TABLE "barred_identities" (
	"hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "chat_settings" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"accept_from" text NOT NULL,
	CONSTRAINT "chat_settings_accept_from" CHECK ("chat_settings"."accept_from" in ('everyone', 'meetups', 'nobody'))
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"client_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"sender_id" uuid,
	"state" text DEFAULT 'shown' NOT NULL,
	"text" text,
	"photo_url" text,
	"reply_to_seq" integer,
	"about" jsonb,
	"system" jsonb,
	"withheld_from" uuid[] DEFAULT '{}' NOT NULL,
	"changed_at_seq" integer,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_state" CHECK ("messages"."state" in ('shown', 'deleted', 'hidden'))
);
--> statement-breakpoint
CREATE TABLE "past_stays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"joined_seq" integer NOT NULL,
	"left_seq" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "room_members" (
	"room_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"peer_id" uuid,
	"joined_seq" integer NOT NULL,
	"read_seq" integer NOT NULL,
	"muted" boolean DEFAULT false NOT NULL,
	"tucked" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "room_members_room_id_user_id_pk" PRIMARY KEY("room_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"meetup_id" uuid,
	"region_id" text,
	"notice" text,
	"notice_author_id" uuid,
	"pair" text,
	"starter_id" uuid,
	"answered" boolean DEFAULT false NOT NULL,
	"revision" integer DEFAULT 0 NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "rooms_kind" CHECK ("rooms"."kind" in ('group', 'direct', 'lounge'))
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"board" text NOT NULL,
	"region_id" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"photo_urls" text[] NOT NULL,
	"price" numeric(15, 3),
	"currency" text,
	"pay_text" text,
	"deal_type" text,
	"state" text DEFAULT 'active' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"search_text" text NOT NULL,
	"search_pairs" text[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "listings_board" CHECK ("listings"."board" in ('jobs', 'secondhand', 'realEstate')),
	CONSTRAINT "listings_state" CHECK ("listings"."state" in ('active', 'closed')),
	CONSTRAINT "listings_deal_type" CHECK ("listings"."deal_type" in ('rent', 'sale')),
	CONSTRAINT "listings_price" CHECK ("listings"."price" >= 0 and ("listings"."price" is null) = ("listings"."currency" is null))
);
--> statement-breakpoint
CREATE TABLE "articles" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"region_id" text NOT NULL,
	"title" text NOT NULL,
	"cover_url" text,
	"body_markdown" text NOT NULL,
	"state" text NOT NULL,
	"published_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "articles_state" CHECK ("articles"."state" in ('draft', 'published')),
	CONSTRAINT "articles_dated" CHECK ("articles"."state" = 'draft' or "articles"."published_at" is not null)
);
--> statement-breakpoint
CREATE TABLE "photo_uses" (
	"kind" text NOT NULL,
	"item_id" text NOT NULL,
	"photo_id" uuid NOT NULL,
	CONSTRAINT "photo_uses_kind_item_id_photo_id_pk" PRIMARY KEY("kind","item_id","photo_id")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"is_draft" boolean DEFAULT true NOT NULL,
	"discard_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "attendances" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"meetup_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"state" text NOT NULL,
	"note" text,
	"promoted" boolean DEFAULT false NOT NULL,
	"skipping" boolean DEFAULT false NOT NULL,
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "attendances_state" CHECK ("attendances"."state" in ('pending', 'approved', 'waitlisted', 'declined', 'removed', 'left', 'closed'))
);
--> statement-breakpoint
CREATE TABLE "meetups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"host_id" uuid NOT NULL,
	"chat_id" uuid NOT NULL,
	"type" text NOT NULL,
	"category" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"region_id" text NOT NULL,
	"place_name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"end_at" timestamp (3) with time zone NOT NULL,
	"duration_min" integer NOT NULL,
	"weekday" integer,
	"local_time" text NOT NULL,
	"audiences" text[] NOT NULL,
	"join_question" text,
	"photo_urls" text[] NOT NULL,
	"search_text" text NOT NULL,
	"search_pairs" text[] NOT NULL,
	"capacity" integer NOT NULL,
	"seats_taken" integer DEFAULT 1 NOT NULL,
	"auto_accept" boolean NOT NULL,
	"phase" text DEFAULT 'active' NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "meetups_weekday" CHECK (("meetups"."type" = 'recurring') = ("meetups"."weekday" is not null)),
	CONSTRAINT "meetups_seats" CHECK ("meetups"."seats_taken" between 1 and "meetups"."capacity"),
	CONSTRAINT "meetups_type" CHECK ("meetups"."type" in ('oneOff', 'recurring')),
	CONSTRAINT "meetups_category" CHECK ("meetups"."category" in ('culture', 'sports', 'food', 'selfDev', 'social', 'study', 'travel')),
	CONSTRAINT "meetups_phase" CHECK ("meetups"."phase" in ('active', 'cancelled', 'ended'))
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"meetup_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"state" text DEFAULT 'scheduled' NOT NULL,
	"remind_at" timestamp (3) with time zone,
	CONSTRAINT "sessions_state" CHECK ("sessions"."state" in ('scheduled', 'cancelled', 'done'))
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_not_self" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"password_hash" text,
	"birth_date" date,
	"nickname" text,
	"nickname_key" text,
	"photo_url" text,
	"bio" text,
	"hidden" boolean DEFAULT false NOT NULL,
	"language" text NOT NULL,
	"status" text NOT NULL,
	"home_region_id" text NOT NULL,
	"current_region_id" text NOT NULL,
	"role" text DEFAULT 'member' NOT NULL,
	"account_state" text DEFAULT 'active' NOT NULL,
	"suspended_until" timestamp (3) with time zone,
	"participation_score" integer DEFAULT 0 NOT NULL,
	"hosting_score" integer DEFAULT 0 NOT NULL,
	"rating_avg" double precision DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"badges" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_status" CHECK ("users"."status" in ('resident', 'traveller', 'planning')),
	CONSTRAINT "users_role" CHECK ("users"."role" in ('member', 'editor', 'moderator')),
	CONSTRAINT "users_account_state" CHECK ("users"."account_state" in ('active', 'suspended', 'banned', 'deleted'))
);
--> statement-breakpoint
CREATE TABLE "whereabouts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"home_changed_at" timestamp (3) with time zone,
	"arrived_at" timestamp (3) with time zone,
	"trip" jsonb,
	"move_month" text,
	"recent_region_ids" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"reason" text NOT NULL,
	"action" text,
	"auto_hidden" boolean DEFAULT false NOT NULL,
	"suspended_until" timestamp (3) with time zone,
	"appeal" text,
	"queued_at" timestamp (3) with time zone NOT NULL,
	"rank" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"purge_at" timestamp (3) with time zone,
	CONSTRAINT "cases_state" CHECK ("cases"."state" in ('open', 'dismissed', 'actioned', 'appealed', 'upheld', 'reversed'))
);
--> statement-breakpoint
CREATE TABLE "filter_words" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"word" text NOT NULL,
	"kind" text NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "filter_words_word_unique" UNIQUE("word")
);
--> statement-breakpoint
CREATE TABLE "moderation_log" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"moderator_id" uuid NOT NULL,
	"action" text NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"case_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"detail" text,
	"snapshot" jsonb,
	"fingerprint" text NOT NULL,
	"counts" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "muted_notification_kinds" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	CONSTRAINT "muted_notification_kinds_user_id_kind_pk" PRIMARY KEY("user_id","kind"),
	CONSTRAINT "muted_notification_kinds_kind" CHECK ("muted_notification_kinds"."kind" in ('meetup', 'reminder', 'message', 'question', 'urgent'))
);
--> statement-breakpoint
CREATE TABLE "notification_batches" (
	"batch_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_ids" uuid[] NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"wording" jsonb NOT NULL,
	"link" text NOT NULL,
	"actor_id" uuid,
	"once" text,
	"about" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"wording" jsonb NOT NULL,
	"link" text NOT NULL,
	"actor_id" uuid,
	"once" text,
	"about" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	CONSTRAINT "notifications_user_id_created_at_id_pk" PRIMARY KEY("user_id","created_at","id"),
	CONSTRAINT "notifications_kind" CHECK ("notifications"."kind" in ('meetup', 'reminder', 'question', 'urgent', 'safety'))
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"digest" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "quick_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"region_id" text NOT NULL,
	"text" text NOT NULL,
	"photo_url" text,
	"urgent" boolean NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"rank_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "urgent_uses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"counts_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "answers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"standing" text NOT NULL,
	"body" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"question_id" uuid NOT NULL,
	CONSTRAINT "answers_standing" CHECK ("answers"."standing" in ('resident', 'traveller', 'planning'))
);
--> statement-breakpoint
CREATE TABLE "guides" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"region_id" text NOT NULL,
	"topics" text[] NOT NULL,
	"notified_at" timestamp (3) with time zone[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "questions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"author_id" uuid NOT NULL,
	"standing" text NOT NULL,
	"body" text NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"region_id" text NOT NULL,
	"audience" text NOT NULL,
	"topic" text NOT NULL,
	"title" text NOT NULL,
	"photo_url" text,
	"helpful_answer_id" uuid,
	"search_text" text NOT NULL,
	"search_pairs" text[] NOT NULL,
	CONSTRAINT "questions_audience" CHECK ("questions"."audience" in ('residents', 'travellers')),
	CONSTRAINT "questions_topic" CHECK ("questions"."topic" in ('visa', 'housing', 'work', 'school', 'health', 'money', 'transport', 'food', 'other')),
	CONSTRAINT "questions_standing" CHECK ("questions"."standing" in ('resident', 'traveller', 'planning'))
);
--> statement-breakpoint
CREATE TABLE "social_codes" (
	"digest" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"refresh_token" text,
	"challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"refresh_token" text,
	"user_id" uuid NOT NULL,
	CONSTRAINT "social_identities_provider_subject_pk" PRIMARY KEY("provider","subject"),
	CONSTRAINT "social_identities_provider" CHECK ("social_identities"."provider" in ('kakao', 'naver', 'google', 'apple'))
);
--> statement-breakpoint
CREATE TABLE "social_visits" (
	"state" text PRIMARY KEY NOT NULL,
	"provider" text NOT NULL,
	"return_to" text NOT NULL,
	"nonce" text NOT NULL,
	"pkce_verifier" text,
	"challenge" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "helpful_answers" (
	"question_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "participations" (
	"session_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"no_show" boolean DEFAULT false NOT NULL,
	CONSTRAINT "participations_session_id_user_id_pk" PRIMARY KEY("session_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "past_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"meetup_id" uuid NOT NULL,
	"host_id" uuid NOT NULL,
	"title" text NOT NULL,
	"region_id" text NOT NULL,
	"ended_at" timestamp (3) with time zone NOT NULL,
	"prompted" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"session_id" uuid NOT NULL,
	"rater_id" uuid NOT NULL,
	"host_id" uuid NOT NULL,
	"stars" integer NOT NULL,
	"comment" text,
	"hidden" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_stars" CHECK ("ratings"."stars" between 1 and 5)
);
--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "departures" ADD CONSTRAINT "departures_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lounges" ADD CONSTRAINT "lounges_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_settings" ADD CONSTRAINT "chat_settings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_users_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_stays" ADD CONSTRAINT "past_stays_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_stays" ADD CONSTRAINT "past_stays_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_peer_id_users_id_fk" FOREIGN KEY ("peer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_starter_id_users_id_fk" FOREIGN KEY ("starter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "articles" ADD CONSTRAINT "articles_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_uses" ADD CONSTRAINT "photo_uses_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_meetup_id_meetups_id_fk" FOREIGN KEY ("meetup_id") REFERENCES "public"."meetups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendances" ADD CONSTRAINT "attendances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetups" ADD CONSTRAINT "meetups_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "meetups" ADD CONSTRAINT "meetups_chat_id_rooms_id_fk" FOREIGN KEY ("chat_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_meetup_id_meetups_id_fk" FOREIGN KEY ("meetup_id") REFERENCES "public"."meetups"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "whereabouts" ADD CONSTRAINT "whereabouts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "moderation_log" ADD CONSTRAINT "moderation_log_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_notification_kinds" ADD CONSTRAINT "muted_notification_kinds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quick_posts" ADD CONSTRAINT "quick_posts_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "urgent_uses" ADD CONSTRAINT "urgent_uses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "answers" ADD CONSTRAINT "answers_question_id_questions_id_fk" FOREIGN KEY ("question_id") REFERENCES "public"."questions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "guides" ADD CONSTRAINT "guides_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "questions" ADD CONSTRAINT "questions_helpful_answer_id_answers_id_fk" FOREIGN KEY ("helpful_answer_id") REFERENCES "public"."answers"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_identities" ADD CONSTRAINT "social_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "helpful_answers" ADD CONSTRAINT "helpful_answers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participations" ADD CONSTRAINT "participations_session_id_past_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."past_sessions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "participations" ADD CONSTRAINT "participations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "past_sessions" ADD CONSTRAINT "past_sessions_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_host_id_users_id_fk" FOREIGN KEY ("host_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_by_attendees_only" FOREIGN KEY ("session_id","rater_id") REFERENCES "public"."participations"("session_id","user_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "departures_due" ON "departures" USING btree ("leave_at");--> statement-breakpoint
CREATE INDEX "sign_ins_by_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_by_expiry" ON "sign_ins" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_in_order" ON "messages" USING btree ("room_id","seq");--> statement-breakpoint
CREATE UNIQUE INDEX "messages_once" ON "messages" USING btree ("sender_id","client_id");--> statement-breakpoint
CREATE INDEX "messages_changed" ON "messages" USING btree ("room_id","changed_at_seq") WHERE "messages"."changed_at_seq" is not null;--> statement-breakpoint
CREATE INDEX "messages_by_card" ON "messages" USING btree (("about" ->> 'link')) WHERE "messages"."about" is not null;--> statement-breakpoint
CREATE INDEX "past_stays_by_user" ON "past_stays" USING btree ("user_id","room_id");--> statement-breakpoint
CREATE INDEX "room_members_by_user" ON "room_members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "rooms_one_per_pair" ON "rooms" USING btree ("pair");--> statement-breakpoint
CREATE INDEX "rooms_by_starter" ON "rooms" USING btree ("starter_id","created_at");--> statement-breakpoint
CREATE INDEX "listings_by_board" ON "listings" USING btree ("region_id","board","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_by_region" ON "listings" USING btree ("region_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_by_author" ON "listings" USING btree ("author_id","created_at","id");--> statement-breakpoint
CREATE INDEX "listings_search" ON "listings" USING gin ("search_pairs");--> statement-breakpoint
CREATE INDEX "articles_published" ON "articles" USING btree ("region_id","published_at","id") WHERE "articles"."state" = 'published';--> statement-breakpoint
CREATE INDEX "articles_drafts" ON "articles" USING btree ("updated_at","id") WHERE "articles"."state" = 'draft';--> statement-breakpoint
CREATE INDEX "articles_by_author" ON "articles" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "photo_uses_by_photo" ON "photo_uses" USING btree ("photo_id");--> statement-breakpoint
CREATE INDEX "photos_by_owner" ON "photos" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "photos_to_discard" ON "photos" USING btree ("discard_at") WHERE "photos"."discard_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "attendances_once" ON "attendances" USING btree ("meetup_id","user_id");--> statement-breakpoint
CREATE INDEX "attendances_by_user" ON "attendances" USING btree ("user_id","state");--> statement-breakpoint
CREATE INDEX "meetups_upcoming" ON "meetups" USING btree ("region_id","start_at","id") WHERE "meetups"."phase" = 'active';--> statement-breakpoint
CREATE INDEX "meetups_weekly" ON "meetups" USING btree ("region_id","weekday","start_at","id") WHERE "meetups"."phase" = 'active' and "meetups"."weekday" is not null;--> statement-breakpoint
CREATE INDEX "meetups_due" ON "meetups" USING btree ("end_at") WHERE "meetups"."phase" = 'active';--> statement-breakpoint
CREATE INDEX "meetups_search" ON "meetups" USING gin ("search_pairs") WITH (fastupdate=false) WHERE "meetups"."phase" = 'active';--> statement-breakpoint
CREATE INDEX "meetups_by_host" ON "meetups" USING btree ("host_id","start_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_once" ON "sessions" USING btree ("meetup_id","start_at");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_one_coming" ON "sessions" USING btree ("meetup_id") WHERE "sessions"."state" = 'scheduled';--> statement-breakpoint
CREATE INDEX "sessions_to_remind" ON "sessions" USING btree ("remind_at") WHERE "sessions"."remind_at" is not null;--> statement-breakpoint
CREATE INDEX "blocks_by_blocked" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_email" ON "users" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "users_nickname" ON "users" USING btree ("nickname_key");--> statement-breakpoint
CREATE INDEX "users_by_current_region" ON "users" USING btree ("current_region_id");--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("suspended_until") WHERE "users"."account_state" = 'suspended';--> statement-breakpoint
CREATE INDEX "users_staff" ON "users" USING btree ("role") WHERE "users"."role" <> 'member';--> statement-breakpoint
CREATE UNIQUE INDEX "cases_one_open" ON "cases" USING btree ("target_type","target_id") WHERE "cases"."state" = 'open';--> statement-breakpoint
CREATE INDEX "cases_by_target" ON "cases" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "cases_by_author" ON "cases" USING btree ("author_id","queued_at");--> statement-breakpoint
CREATE INDEX "cases_waiting" ON "cases" USING btree ("rank","id") WHERE "cases"."state" in ('open', 'appealed');--> statement-breakpoint
CREATE INDEX "cases_by_time" ON "cases" USING btree ("queued_at","id");--> statement-breakpoint
CREATE INDEX "cases_to_purge" ON "cases" USING btree ("purge_at") WHERE "cases"."purge_at" is not null;--> statement-breakpoint
CREATE INDEX "moderation_log_by_case" ON "moderation_log" USING btree ("case_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_once" ON "reports" USING btree ("case_id","reporter_id");--> statement-breakpoint
CREATE INDEX "reports_by_reporter" ON "reports" USING btree ("reporter_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "notifications_once" ON "notifications" USING btree ("user_id","once") WHERE "notifications"."once" is not null;--> statement-breakpoint
CREATE INDEX "notifications_unread" ON "notifications" USING btree ("user_id") WHERE not "notifications"."read";--> statement-breakpoint
CREATE INDEX "notifications_about" ON "notifications" USING btree ("about") WHERE "notifications"."about" is not null;--> statement-breakpoint
CREATE INDEX "notifications_by_age" ON "notifications" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "password_resets_by_user" ON "password_resets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "quick_posts_feed" ON "quick_posts" USING btree ("region_id","rank_at","id");--> statement-breakpoint
CREATE INDEX "quick_posts_by_author" ON "quick_posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "quick_posts_by_expiry" ON "quick_posts" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "urgent_uses_by_user" ON "urgent_uses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "urgent_uses_by_expiry" ON "urgent_uses" USING btree ("counts_until");--> statement-breakpoint
CREATE INDEX "answers_by_question" ON "answers" USING btree ("question_id");--> statement-breakpoint
CREATE INDEX "answers_by_author" ON "answers" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "guides_by_region" ON "guides" USING btree ("region_id");--> statement-breakpoint
CREATE INDEX "questions_by_region" ON "questions" USING btree ("region_id","created_at","id");--> statement-breakpoint
CREATE INDEX "questions_by_author" ON "questions" USING btree ("author_id","created_at");--> statement-breakpoint
CREATE INDEX "questions_by_helpful_answer" ON "questions" USING btree ("helpful_answer_id") WHERE "questions"."helpful_answer_id" is not null;--> statement-breakpoint
CREATE INDEX "questions_search" ON "questions" USING gin ("search_pairs");--> statement-breakpoint
CREATE INDEX "social_identities_by_user" ON "social_identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "helpful_answers_by_user" ON "helpful_answers" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "participations_by_user" ON "participations" USING btree ("user_id","ended_at","session_id");--> statement-breakpoint
CREATE INDEX "past_sessions_by_host" ON "past_sessions" USING btree ("host_id","ended_at","id");--> statement-breakpoint
CREATE INDEX "past_sessions_to_prompt" ON "past_sessions" USING btree ("ended_at") WHERE not "past_sessions"."prompted";--> statement-breakpoint
CREATE UNIQUE INDEX "ratings_once" ON "ratings" USING btree ("rater_id","session_id");--> statement-breakpoint
CREATE INDEX "ratings_by_host" ON "ratings" USING btree ("host_id","created_at","id");