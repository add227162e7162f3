"""What each domain package adds to the app."""

import dormer.accounts.commands
import dormer.accounts.routes
import dormer.admin.routes
import dormer.agents.routes
import dormer.crm.routes
import dormer.fit.commands
import dormer.letters.routes
import dormer.listings.commands
import dormer.listings.routes
import dormer.matching.routes
import dormer.messages.routes
import dormer.notifications.routes
import dormer.offers.routes
import dormer.preferences.routes
import dormer.showings.routes
import dormer.triage.routes

ROUTERS = [
    dormer.accounts.routes.router,
    dormer.admin.routes.router,
    dormer.agents.routes.router,
    dormer.crm.routes.router,
    dormer.letters.routes.router,
    dormer.listings.routes.router,
    dormer.matching.routes.router,
    dormer.messages.routes.router,
    dormer.notifications.routes.router,
    dormer.offers.routes.router,
    dormer.preferences.routes.router,
    dormer.showings.routes.router,
    dormer.triage.routes.router,
]

COMMAND_GROUPS = [
    dormer.accounts.commands.commands,
    dormer.fit.commands.commands,
    dormer.listings.commands.commands,
]

TASK_MODULES = [
    "dormer.accounts.tasks",
    "dormer.core.idempotency",
    "dormer.crm.tasks",
    "dormer.listings.tasks",
    "dormer.matching.tasks",
    "dormer.notifications.tasks",
]
