from joulebook.accounts.deletion import delete_user_account
from joulebook.accounts.schemas import Account, AccountUpdate
from joulebook.accounts.service import apply_account_update, build_account
from joulebook.api.blueprints import create_signed_in_blueprint
from joulebook.auth.sessions import get_current_user

blueprint = create_signed_in_blueprint("accounts")


@blueprint.get("/account", responses={200: Account})
def get_account() -> Account:
    """Return the user's settings and consent."""
    return build_account(get_current_user())


@blueprint.patch("/account", responses={200: Account})
def update_account(body: AccountUpdate) -> Account:
    """Change settings or consent. Turning a consent category off erases what it covers."""
    user = get_current_user()
    apply_account_update(user, body)
    return build_account(user)


@blueprint.delete("/account", responses={204: None})
def delete_account() -> None:
    """Delete the account: end all sign-ins, unlink the cars and erase every record."""
    delete_user_account(get_current_user())
