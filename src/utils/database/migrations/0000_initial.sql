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
