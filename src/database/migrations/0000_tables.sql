CREATE TABLE `accountTotals` (
	`scope` text NOT NULL,
	`grain` text NOT NULL,
	`period` text NOT NULL,
	`accountId` text NOT NULL,
	`debitPaise` integer NOT NULL,
	`creditPaise` integer NOT NULL,
	PRIMARY KEY(`scope`, `grain`, `period`, `accountId`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `accountTotalsByAccount` ON `accountTotals` (`accountId`,`grain`,`period`);--> statement-breakpoint
CREATE TABLE `allocations` (
	`sortKey` text PRIMARY KEY NOT NULL,
	`voucherId` text NOT NULL,
	`billId` text NOT NULL,
	`partyId` text NOT NULL,
	`amountPaise` integer NOT NULL,
	`appliedPaise` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `allocationsByVoucher` ON `allocations` (`voucherId`);--> statement-breakpoint
CREATE INDEX `allocationsByBill` ON `allocations` (`billId`);--> statement-breakpoint
CREATE TABLE `businessTotals` (
	`name` text PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `openItems` (
	`voucherId` text NOT NULL,
	`partyId` text NOT NULL,
	`type` text NOT NULL,
	`originalVoucherId` text,
	`position` integer NOT NULL,
	`sortKey` text NOT NULL,
	`date` text NOT NULL,
	`dueDate` text,
	`debitPaise` integer NOT NULL,
	`creditPaise` integer NOT NULL,
	`allocatablePaise` integer NOT NULL,
	`unallocatedPaise` integer NOT NULL,
	`side` integer NOT NULL,
	`remainingPaise` integer NOT NULL,
	PRIMARY KEY(`voucherId`, `partyId`)
);
--> statement-breakpoint
CREATE INDEX `openItemsByOriginal` ON `openItems` (`originalVoucherId`) WHERE "openItems"."originalVoucherId" is not null;--> statement-breakpoint
CREATE INDEX `unsettledOpenItems` ON `openItems` (`partyId`,`sortKey`) WHERE "openItems"."remainingPaise" <> 0;--> statement-breakpoint
CREATE INDEX `unsettledOpenItemsByDueDate` ON `openItems` (`partyId`,`dueDate`) WHERE "openItems"."remainingPaise" <> 0 and "openItems"."dueDate" is not null;--> statement-breakpoint
CREATE INDEX `autoMatchedOpenItems` ON `openItems` (`partyId`,`side`,`sortKey`) WHERE "openItems"."remainingPaise" <> "openItems"."unallocatedPaise";--> statement-breakpoint
CREATE TABLE `partyBalances` (
	`partyId` text PRIMARY KEY NOT NULL,
	`balancePaise` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stockMoves` (
	`itemId` text NOT NULL,
	`sortKey` text NOT NULL,
	`voucherId` text NOT NULL,
	`date` text NOT NULL,
	`qtyMilli` integer NOT NULL,
	`costMicro` integer,
	`runningQtyMilli` integer NOT NULL,
	`avgCostMicro` integer,
	PRIMARY KEY(`itemId`, `sortKey`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `costedStockMoves` ON `stockMoves` (`itemId`,`sortKey`,`qtyMilli`,`costMicro`,`runningQtyMilli`,`avgCostMicro`) WHERE "stockMoves"."costMicro" is not null;--> statement-breakpoint
CREATE TABLE `voucherTotals` (
	`grain` text NOT NULL,
	`period` text NOT NULL,
	`type` text NOT NULL,
	`createdBy` text NOT NULL,
	`voucherCount` integer NOT NULL,
	`taxablePaise` integer NOT NULL,
	`totalPaise` integer NOT NULL,
	PRIMARY KEY(`grain`, `type`, `period`, `createdBy`)
);
--> statement-breakpoint
CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`voucherId` text,
	`mimeType` text NOT NULL,
	`sizeBytes` integer NOT NULL,
	`createdBy` text NOT NULL,
	`createdAt` integer NOT NULL,
	`isPending` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachmentsByVoucher` ON `attachments` (`voucherId`);--> statement-breakpoint
CREATE INDEX `pendingAttachments` ON `attachments` (`id`) WHERE "attachments"."isPending" = 1;--> statement-breakpoint
CREATE TABLE `cursors` (
	`name` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `estimates` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL,
	`number` text NOT NULL,
	`date` text NOT NULL,
	`validUntil` text NOT NULL,
	`searchTerms` text NOT NULL,
	`isCancelled` integer NOT NULL,
	`isArchived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `estimatesByDate` ON `estimates` (`date`,`number`);--> statement-breakpoint
CREATE TABLE `itemCosts` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `items` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`record` text NOT NULL,
	`nameKey` text NOT NULL,
	`skuKey` text NOT NULL,
	`barcodeKey` text NOT NULL,
	`isArchived` integer NOT NULL,
	`qtyMilli` integer NOT NULL,
	`avgCostMicro` integer NOT NULL,
	`valuePaise` integer NOT NULL,
	`saleCount` integer NOT NULL,
	`isLowStock` integer NOT NULL,
	`isOutOfStock` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `items_id_unique` ON `items` (`id`);--> statement-breakpoint
CREATE INDEX `itemsByName` ON `items` (`nameKey`);--> statement-breakpoint
CREATE INDEX `itemsBySku` ON `items` (`skuKey`);--> statement-breakpoint
CREATE INDEX `itemsByBarcode` ON `items` (`barcodeKey`);--> statement-breakpoint
CREATE INDEX `itemsBySaleCount` ON `items` ("saleCount" desc,`nameKey`);--> statement-breakpoint
CREATE INDEX `itemsByQty` ON `items` (`qtyMilli`,`nameKey`);--> statement-breakpoint
CREATE INDEX `itemsByValue` ON `items` ("valuePaise" desc,`nameKey`);--> statement-breakpoint
CREATE INDEX `lowStockItems` ON `items` (`nameKey`) WHERE "items"."isLowStock" = 1;--> statement-breakpoint
CREATE INDEX `outOfStockItems` ON `items` (`nameKey`) WHERE "items"."isOutOfStock" = 1;--> statement-breakpoint
CREATE INDEX `archivedItems` ON `items` (`nameKey`) WHERE "items"."isArchived" = 1;--> statement-breakpoint
CREATE TABLE `parties` (
	`id` text PRIMARY KEY NOT NULL,
	`record` text NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`nameKey` text NOT NULL,
	`phoneKey` text NOT NULL,
	`gstinKey` text NOT NULL,
	`searchTerms` text NOT NULL,
	`isArchived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `partiesByName` ON `parties` (`nameKey`);--> statement-breakpoint
CREATE INDEX `partiesByPhone` ON `parties` (`phoneKey`);--> statement-breakpoint
CREATE INDEX `partiesByGstin` ON `parties` (`gstinKey`);--> statement-breakpoint
CREATE TABLE `pendingRecords` (
	`collection` text NOT NULL,
	`id` text NOT NULL,
	`serverVersion` text NOT NULL,
	PRIMARY KEY(`collection`, `id`)
);
--> statement-breakpoint
CREATE TABLE `postings` (
	`accountId` text NOT NULL,
	`sortKey` text NOT NULL,
	`voucherId` text NOT NULL,
	`debitPaise` integer NOT NULL,
	`creditPaise` integer NOT NULL,
	PRIMARY KEY(`accountId`, `sortKey`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `seriesCounters` (
	`series` text PRIMARY KEY NOT NULL,
	`finalCounter` integer NOT NULL,
	`provisionalCounter` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `voucherDocuments` (
	`key` integer PRIMARY KEY NOT NULL,
	`voucher` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `voucherLines` (
	`voucherKey` integer NOT NULL,
	`lineIndex` integer NOT NULL,
	`itemId` text,
	`accountId` text,
	`description` text NOT NULL,
	`hsn` text NOT NULL,
	`unit` text NOT NULL,
	`unitLabel` text NOT NULL,
	`qtyMilli` integer NOT NULL,
	`gstRateBps` integer NOT NULL,
	`zeroRateKind` text NOT NULL,
	`isCharge` integer NOT NULL,
	`taxablePaise` integer NOT NULL,
	`cgstPaise` integer NOT NULL,
	`sgstPaise` integer NOT NULL,
	`igstPaise` integer NOT NULL,
	`amountPaise` integer NOT NULL,
	PRIMARY KEY(`voucherKey`, `lineIndex`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE INDEX `voucherLinesByItem` ON `voucherLines` (`itemId`);--> statement-breakpoint
CREATE TABLE `voucherPayments` (
	`voucherKey` integer NOT NULL,
	`paymentIndex` integer NOT NULL,
	`method` text NOT NULL,
	`amountPaise` integer NOT NULL,
	PRIMARY KEY(`voucherKey`, `paymentIndex`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `vouchers` (
	`key` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`date` text NOT NULL,
	`dueDate` text,
	`position` integer NOT NULL,
	`sortKey` text NOT NULL,
	`number` text NOT NULL,
	`series` text,
	`counter` integer,
	`isPending` integer NOT NULL,
	`isCancelled` integer NOT NULL,
	`isRedacted` integer NOT NULL,
	`partyId` text,
	`partyName` text NOT NULL,
	`partyGstin` text NOT NULL,
	`accountId` text,
	`businessGstin` text NOT NULL,
	`registration` text NOT NULL,
	`isGst` integer NOT NULL,
	`placeOfSupply` text NOT NULL,
	`isInterState` integer NOT NULL,
	`claimsInputCredit` integer NOT NULL,
	`taxablePaise` integer NOT NULL,
	`cgstPaise` integer NOT NULL,
	`sgstPaise` integer NOT NULL,
	`igstPaise` integer NOT NULL,
	`roundOffPaise` integer NOT NULL,
	`totalPaise` integer NOT NULL,
	`paymentMethods` text NOT NULL,
	`note` text NOT NULL,
	`originalVoucherId` text,
	`originalNumber` text NOT NULL,
	`originalDate` text,
	`keepsPaymentsAsAdvance` integer NOT NULL,
	`convertedFromEstimateId` text,
	`supplierBillNumber` text NOT NULL,
	`supplierBillDate` text,
	`createdAt` integer NOT NULL,
	`createdBy` text NOT NULL,
	`createdByName` text NOT NULL,
	`postedAt` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `vouchers_id_unique` ON `vouchers` (`id`);--> statement-breakpoint
CREATE INDEX `vouchersByPosition` ON `vouchers` (`position`);--> statement-breakpoint
CREATE INDEX `vouchersByDate` ON `vouchers` (`sortKey`);--> statement-breakpoint
CREATE INDEX `vouchersByType` ON `vouchers` (`type`,`sortKey`);--> statement-breakpoint
CREATE INDEX `vouchersByParty` ON `vouchers` (`partyId`,`sortKey`) WHERE "vouchers"."partyId" is not null;--> statement-breakpoint
CREATE INDEX `vouchersByOriginal` ON `vouchers` (`originalVoucherId`) WHERE "vouchers"."originalVoucherId" is not null;--> statement-breakpoint
CREATE INDEX `vouchersByEstimate` ON `vouchers` (`convertedFromEstimateId`) WHERE "vouchers"."convertedFromEstimateId" is not null;--> statement-breakpoint
CREATE INDEX `cancelledVouchers` ON `vouchers` (`sortKey`) WHERE "vouchers"."isCancelled" = 1;