CREATE TABLE `alert_settings` (
	`type` text PRIMARY KEY NOT NULL,
	`is_enabled` integer NOT NULL,
	`time` text
);
--> statement-breakpoint
CREATE TABLE `documents` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text NOT NULL,
	`requirement_kind` text NOT NULL,
	`file_name` text NOT NULL,
	`mime_type` text NOT NULL,
	`expires_on` text,
	`added_on` text NOT NULL,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `missing_files` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text NOT NULL,
	`requirement_kind` text,
	`file_name` text,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `letters` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text NOT NULL,
	`received_on` text NOT NULL,
	`summary` text NOT NULL,
	`reply_deadline` text,
	`has_reminder` integer NOT NULL,
	`is_answered` integer NOT NULL,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `news_items` (
	`guid` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`url` text NOT NULL,
	`published_at` text NOT NULL,
	`is_paywalled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `news_refresh` (
	`updated_at` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `passport_details` (
	`person_id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`photo_id` text,
	`photo_mime_type` text,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `dismissed_steps` (
	`person_id` text NOT NULL,
	`dismissal_id` text NOT NULL,
	PRIMARY KEY(`person_id`, `dismissal_id`),
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`arrival_date` text,
	`birth_date` text,
	`canton` text,
	`marital_status` text,
	`has_swiss_spouse` integer,
	`marriage_date` text,
	`spouse_citizenship_origin` text,
	`route_override` text NOT NULL,
	`has_early_c_eligibility` integer NOT NULL,
	`has_applied_for_c_permit` integer NOT NULL,
	`confirmed_years_route` text,
	`filed_date` text,
	`filed_canton` text,
	`decision_date` text,
	`decision_outcome` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `permits` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text NOT NULL,
	`type` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`confirmed_on` text,
	`is_renewal_filed` integer NOT NULL,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `permits_person_start_date` ON `permits` (`person_id`,`start_date`);--> statement-breakpoint
CREATE TABLE `answers` (
	`id` text PRIMARY KEY NOT NULL,
	`person_id` text NOT NULL,
	`question_id` text NOT NULL,
	`is_correct` integer NOT NULL,
	`answered_at` text NOT NULL,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `daily_questions` (
	`person_id` text NOT NULL,
	`position` integer NOT NULL,
	`date` text NOT NULL,
	`question_id` text NOT NULL,
	`is_correct` integer,
	PRIMARY KEY(`person_id`, `position`),
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `question_progress` (
	`person_id` text NOT NULL,
	`question_id` text NOT NULL,
	`last_answered_at` text NOT NULL,
	`consecutive_correct_count` integer NOT NULL,
	`is_in_mistakes_deck` integer NOT NULL,
	PRIMARY KEY(`person_id`, `question_id`),
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `requirement_marks` (
	`person_id` text NOT NULL,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`note` text NOT NULL,
	PRIMARY KEY(`person_id`, `kind`),
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trip_participants` (
	`trip_id` text NOT NULL,
	`person_id` text NOT NULL,
	PRIMARY KEY(`trip_id`, `person_id`),
	FOREIGN KEY (`trip_id`) REFERENCES `trips`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`person_id`) REFERENCES `people`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text,
	`kind` text NOT NULL,
	`destination` text NOT NULL
);
